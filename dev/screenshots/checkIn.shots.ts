import { test } from './screenshotTest';
import { scrollToText } from './scrollToText';

const NOTE_LABEL = 'A line about the day (optional)';

test('check-in on Home', async ({ app, page, captureScreen }) => {
  await app.open('/', 'sample');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'readOnly' }));
  await app.press('Good', 'radio');
  await captureScreen('check-in-unsaved');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'ok' }));
  await app.press('Good', 'radio');
  await captureScreen('check-in-saved');
  await scrollToText(page, /days checked in$/);
  await captureScreen('check-in-streak');
  await app.press(/^Today feels good/);
  await app.typeText(NOTE_LABEL, 'Walked before opening my inbox.');
  await captureScreen('check-in-edit');
  await app.typeText(NOTE_LABEL, 'Walked before opening my inbox. '.repeat(7));
  await captureScreen('check-in-too-long');
  await app.press('Close sheet');
  await captureScreen('check-in-discard');
});

test('check-in calendar', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=checkIns', 'sample');
  await page.getByText('5 check-ins').waitFor();
  await captureScreen('check-in-calendar');
  await app.press('Previous month');
  await scrollToText(page, 'December 2026');
  await captureScreen('check-in-previous-month');
  await app.press('Back to this month');
  await scrollToText(page, '5 check-ins');
  await captureScreen('check-in-list');
  await app.press('Thursday, January 7: Good');
  await app.press('Delete');
  await captureScreen('check-in-delete');
});

test('check-in calendar without entries', async ({ app, page, captureScreen }) => {
  await app.open('/journal?section=checkIns', 'onboarded');
  await page.getByText('Nothing in this month').waitFor();
  await captureScreen('check-in-calendar-empty');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'failing' }));
  await app.press('Previous month');
  await captureScreen('check-in-calendar-error');
});
