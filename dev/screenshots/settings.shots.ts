import { test } from './screenshotTest';

test('settings', async ({ app, captureScreen }) => {
  await app.open('/', 'sample');
  await app.getControl('Settings').waitFor();
  await captureScreen('home');
  await app.press('Settings');
  await captureScreen('settings');
  await app.press(/^Text size/);
  await captureScreen('settings-text-size');
  await app.press('Close sheet');
  await app.press(/^Appearance/);
  await captureScreen('settings-appearance');
  await app.press('Close sheet');
  await app.press('About');
  await captureScreen('settings-about');
  await app.press('Back');
  await captureScreen('settings-end');
  await app.press('Your profile');
  await captureScreen('settings-profile');
  await app.press(/^Your words/);
  await app.typeText('A line to yourself', 'One moment is not the whole story. '.repeat(6));
  await captureScreen('settings-profile-too-long');
  await app.press('Back');
  await captureScreen('settings-profile-discard');
  await app.press('Discard changes');
  await app.press('Back');
  await app.press('App lock', 'switch');
  await app.relaunch('/');
  await app.getControl('Unlock').waitFor();
  await captureScreen('locked');
});

test('settings without a subscription or notifications', async ({ app, captureScreen }) => {
  await app.open('/settings', 'onboarded');
  await app.getControl(/Enable$/).waitFor();
  await captureScreen('settings-free');
});

test('slow startup', async ({ app, captureScreen }) => {
  await app.open('/', 'onboarded', { database: 'hanging' });
  await captureScreen('startup-loading');
});
