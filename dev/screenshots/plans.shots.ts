import { test } from './screenshotTest';

test('plans with Plus', async ({ app, captureScreen }) => {
  await app.open('/plans', 'sample');
  await captureScreen('plans-list');
  await app.press(/Close the chat/);
  await captureScreen('plans-detail');
  await app.press('Edit steps');
  await app.press('Move step 3 up');
  await captureScreen('plans-edit');
  await app.press('Close');
  await captureScreen('plans-discard');
  await app.press('Discard changes');
  await app.press('Duplicate');
  await app.typeText('Step 1', 'Put the phone in the kitchen.');
  await captureScreen('plans-duplicate');
  await app.press('Save plan');
  await captureScreen('plans-list-duplicated');
  await app.press(/Close the chat/);
  await captureScreen('plans-detail-not-in-sos');
  await app.press('Delete');
  await captureScreen('plans-delete');
  await app.press('Delete plan');
  await app.press('Restore starter plans');
  await captureScreen('plans-restore');
  await app.press('Not now');
  await app.press('Write a plan');
  await app.press('Save plan');
  await captureScreen('plans-new-empty');
});

test('plans without a subscription', async ({ app, captureScreen }) => {
  await app.open('/plans', 'onboarded');
  await app.press(/Close the chat/);
  await captureScreen('plans-offer');
  await app.press('Delete');
  await app.press('Delete plan');
  await captureScreen('plans-empty-category');
});

test('unknown plan', async ({ app, captureScreen }) => {
  await app.open('/plans/unknown', 'onboarded');
  await captureScreen('plans-not-found');
});
