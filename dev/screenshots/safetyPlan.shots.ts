import { test } from './screenshotTest';

test('complete safety plan', async ({ app, captureScreen }) => {
  await app.open('/safety-plan', 'sample');
  await captureScreen('safety-plan');
  await app.press('Who to call', 'radio');
  await app.press('Edit: People I can ask for help');
  await app.typeText('Phone number 1', '212-555-0142 or 212-555-0143');
  await app.press('Save');
  await captureScreen('safety-plan-invalid-number');
  await app.typeText('Phone number 1', '(212) 555-0142');
  await app.press('My sibling');
  await captureScreen('safety-plan-edit');
  await app.press('Save');
  await captureScreen('safety-plan-contacts');
});

test('first safety plan', async ({ app, captureScreen }) => {
  await app.open('/safety-plan', 'onboarded');
  await captureScreen('safety-plan-empty');
  await app.press('Make my plan');
  await app.press('I stop answering everyone');
  for (const partNumber of [1, 2, 3, 4, 5, 6]) {
    await app.getControl(`Part ${partNumber} of 6`, 'progressbar').waitFor();
    await captureScreen(`safety-plan-setup-${partNumber}`);
    await app.press(/^(Next|Finish)$/);
  }
  await captureScreen('safety-plan-partial');
});
