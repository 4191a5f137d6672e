import { test } from './screenshotTest';
import { scrollToText } from './scrollToText';

test('summary with entries', async ({ app, page, captureScreen }) => {
  await app.open('/summary', 'sample');
  await app.getControl('Share as a text file').waitFor();
  await captureScreen('summary');
  await scrollToText(page, 'Time of day');
  await captureScreen('summary-counts');
  await app.press(/^Include my notes/, 'checkbox');
  await scrollToText(page, 'Episode notes');
  await captureScreen('summary-notes');
});

test('summary without entries', async ({ app, page, captureScreen }) => {
  await app.open('/summary', 'trial');
  await app.getControl('Log an episode').waitFor();
  await captureScreen('summary-empty');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'failing' }));
  await app.press('12 weeks', 'radio');
  await captureScreen('summary-error');
});

test('summary without a subscription', async ({ app, captureScreen }) => {
  await app.open('/summary', 'onboarded');
  await captureScreen('summary-offer');
});
