import { test } from './screenshotTest';

const MESSAGE = 'I saw that you read it. If you’re done with me, I’d rather you just said so.';

test('Drawer with drafts', async ({ app, captureScreen }) => {
  await app.open('/drawer', 'sample');
  await captureScreen('drawer-list');
  await app.press(/To the group chat/);
  await captureScreen('drawer-running');
  await app.press('Delete');
  await captureScreen('drawer-delete');
  await app.press('Close sheet');
  await app.press(/^Still want to send/);
  await captureScreen('drawer-finished');
  await app.press('Copy text');
  await captureScreen('drawer-copied');
});

test('first draft', async ({ app, page, captureScreen }) => {
  await app.open('/drawer', 'onboarded');
  await captureScreen('drawer-empty');
  await app.press('Write it out');
  await app.press('Park it');
  await captureScreen('drawer-compose-empty');
  await app.typeText('Your message', `${MESSAGE} `.repeat(66));
  await captureScreen('drawer-compose-too-long');
  await app.typeText('Your message', MESSAGE);
  await app.typeText('To (optional)', 'Sam');
  await captureScreen('drawer-compose');
  await app.press('Back');
  await captureScreen('drawer-unparked');
  await app.press('Keep writing');
  await app.typeText('Your message', `${MESSAGE} `.repeat(20));
  await app.press('Park it');
  await captureScreen('drawer-cooldown');
  await app.press(/^20 minutes/);
  await captureScreen('drawer-parked');
  await app.advanceClock(20 * 60_000);
  await app.press(/^Still want to send/);
  await captureScreen('drawer-long-text');
  await app.press('Keep parked');
  await page.evaluate(() => window.leewardFakes.faults.setState({ database: 'failing' }));
  await app.press(/^1 hour/);
  await captureScreen('drawer-save-error');
  await app.advanceClock(60_000);
  await captureScreen('drawer-load-error');
});
