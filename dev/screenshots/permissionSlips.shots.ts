import { test } from './screenshotTest';

test('Permission Slips with Plus', async ({ app, captureScreen }) => {
  await app.open('/slips', 'sample');
  await captureScreen('slips-list');
  await app.press(/^I give myself.*leave early/);
  await captureScreen('slips-edit');
  await app.press('Delete');
  await captureScreen('slips-delete');
});

test('first Permission Slip', async ({ app, page, captureScreen }) => {
  await app.open('/slips', 'trial');
  await captureScreen('slips-empty');
  await app.press('Write a slip');
  await captureScreen('slips-new');
  await app.press('say no without explaining.');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'readOnly' }));
  await app.press('Save slip');
  await captureScreen('slips-save-error');
});

test('Permission Slips without a subscription', async ({ app, captureScreen }) => {
  await app.open('/slips', 'onboarded');
  await captureScreen('slips-offer');
});

test('Permission Slips after expiry', async ({ app, captureScreen }) => {
  await app.open('/slips', 'expired');
  await captureScreen('slips-expired');
});
