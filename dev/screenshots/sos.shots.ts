import { test } from './screenshotTest';

test('SOS steps', async ({ app, page, captureScreen }) => {
  await app.open('/sos', 'sample');
  await captureScreen('sos-1-category');
  await app.answer('No reply');
  await captureScreen('sos-1-intensity');
  await app.answer('8 out of 10', 'radio');
  await page.waitForTimeout(2000);
  await captureScreen('sos-2-breathing');
  for (const name of ['sos-3-grounding', 'sos-4-facts', 'sos-5-history', 'sos-6-rating']) {
    await app.press('Skip');
    await captureScreen(name);
  }
  await app.answer('4 out of 10', 'radio');
  await captureScreen('sos-closing');
  await app.press('Crisis line');
  await captureScreen('sos-crisis-sheet');
  await app.press('Change region');
  await captureScreen('sos-crisis-regions');
  await app.press('Somewhere else', 'radio');
  await captureScreen('sos-crisis-unlisted');
});

test('first SOS with a high last rating', async ({ app, captureScreen }) => {
  await app.open('/sos', 'fresh');
  for (let skipCount = 0; skipCount < 5; skipCount += 1) {
    await app.press('Skip');
  }
  await captureScreen('sos-5-no-history');
  await app.press('Skip');
  await app.answer('9 out of 10', 'radio');
  await captureScreen('sos-closing-elevated');
});

test('SOS with a failing database', async ({ app, captureScreen }) => {
  await app.open('/', 'onboarded', { database: 'failing' });
  await captureScreen('startup-error');
  await app.press('Go to SOS');
  await app.press('Close');
  await captureScreen('sos-closing-unsaved');
});
