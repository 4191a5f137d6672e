import { test } from './screenshotTest';

const LONG_THOUGHT =
  'Nobody answered in the group chat, so obviously I’m “too much” again—loud, needy, exhausting—and they’ve all decided (without telling me) that it’s easier to leave me out of everything from now on...';

test('Tools and Breathing', async ({ app, page, captureScreen }) => {
  await app.open('/tools', 'sample');
  await captureScreen('tools');
  await app.press(/^Breathing/);
  await captureScreen('breathing-setup');
  await app.press(/^4-7-8/, 'radio');
  await captureScreen('breathing-caution');
  await app.press('Start');
  await page.getByRole('heading', { name: 'Hold' }).waitFor();
  await captureScreen('breathing-hold');
  await app.press('Pause');
  await captureScreen('breathing-paused');
  await app.press('Finish');
  await captureScreen('breathing-closing');
});

test('Defusion', async ({ app, page, captureScreen }) => {
  await app.open('/defusion', 'fresh');
  await captureScreen('defusion-1-thought');
  await app.typeText('The thought', 'I am a burden to all my friends');
  await app.answer('Continue');
  await captureScreen('defusion-2-distance');
  await app.answer('Continue');
  await app.press('burden', 'radio');
  await captureScreen('defusion-3-word');
  await app.answer('That’s the one');
  await captureScreen('defusion-4-method');
  await app.answer(/^Repeat it/);
  await captureScreen('defusion-4-repetition-start');
  await page.getByText(/^1[0-2] seconds$/).waitFor({ timeout: 30_000 });
  await captureScreen('defusion-4-repetition-end');
  await app.press('Next');
  await captureScreen('defusion-5-rating');
  await app.answer('4 out of 10', 'radio');
  await captureScreen('defusion-closing');

  await app.answer('Go again');
  await app.typeText('The thought', `${LONG_THOUGHT} Forever and ever.`);
  await captureScreen('defusion-1-too-long');
  await app.typeText('The thought', LONG_THOUGHT);
  await app.answer('Continue');
  await app.answer('Continue');
  await app.press('exhausting', 'radio');
  await captureScreen('defusion-3-long');
  await app.press('Type it instead');
  await app.typeText('The word that stings', 'too much');
  await captureScreen('defusion-3-typed');
  await app.answer('That’s the one');
  await app.answer(/^Reframe it/);
  await app.press(/^My mind/, 'radio');
  await captureScreen('defusion-4-reframe');
  await app.answer('Continue');
  await app.answer('9 out of 10', 'radio');
  await captureScreen('defusion-closing-high');
});

test('skills', async ({ app, captureScreen }) => {
  await app.open('/skills', 'onboarded');
  await captureScreen('skills');
  await app.press(/^TIPP/);
  await captureScreen('skill-tipp');
  await app.answer('Include cold and exercise');
  await captureScreen('skill-tipp-untimed');
  await app.answer('Next');
  await app.press('Pause');
  await captureScreen('skill-tipp-paused');
  await app.press('Close');

  for (const [title, id] of [
    [/^Check the facts/, 'check-the-facts'],
    [/^Opposite action/, 'opposite-action'],
    [/^Radical acceptance/, 'radical-acceptance'],
    [/^STOP/, 'stop'],
  ] as const) {
    await app.press(title);
    await captureScreen(`skill-${id}`);
    await app.answer('Start');
    await app.answer('Next');
    await app.answer('Next');
    await captureScreen(`skill-${id}-step`);
    await app.press('Close');
  }

  await app.press(/^5-4-3-2-1/);
  await captureScreen('skill-grounding');
  await app.answer('Start');
  await app.press('Taste 1', 'radio');
  await captureScreen('skill-grounding-step');
  await app.answer('Finish');
  await captureScreen('skill-closing');
});
