import { DAY_MS } from '@/constants/time';

import { test } from './screenshotTest';
import { scrollToText } from './scrollToText';
import type { PreviewApp } from '../playwright/previewTest';

async function recordEpisode(app: PreviewApp): Promise<void> {
  await app.press('SOS');
  await app.answer('No reply');
  await app.press('Close');
  await app.answer('Done');
}

test('Patterns with two months of entries', async ({ app, page, captureScreen }) => {
  await app.open('/patterns', 'sample');
  await app.getControl('Who or where', 'radio').waitFor();
  await captureScreen('patterns');
  await app.press('Who or where', 'radio');
  await captureScreen('patterns-who-or-where');
  await scrollToText(page, 'Time pattern');
  await captureScreen('patterns-time');
  await scrollToText(page, 'Resilience');
  await captureScreen('patterns-resilience');
  await scrollToText(page, 'Mood');
  await captureScreen('patterns-mood');
  for (const [controlName, imageName] of Object.entries({
    'Time pattern in words': 'patterns-time-text',
    'How resilience works': 'patterns-resilience-details',
    'How Fear Accuracy works': 'patterns-fear-accuracy-details',
    'Mood in words': 'patterns-mood-text',
  })) {
    await app.press(controlName);
    await captureScreen(imageName);
    await app.press('Close sheet');
  }
  await app.advanceClock(28 * DAY_MS);
  await scrollToText(page, 'Resilience');
  await captureScreen('patterns-early-estimate');
});

test('Patterns without a subscription', async ({ app, captureScreen }) => {
  await app.open('/patterns', 'onboarded');
  await app.getControl('Log an episode').waitFor();
  await captureScreen('patterns-empty');
  await recordEpisode(app);
  await recordEpisode(app);
  await captureScreen('patterns-locked');
  await recordEpisode(app);
  await captureScreen('patterns-offer');
});

for (const [database, imageName] of [
  ['hanging', 'patterns-loading'],
  ['failing', 'patterns-error'],
] as const) {
  test(`Patterns with a ${database} database`, async ({ app, page, captureScreen }) => {
    await app.open('/', 'trial');
    await app.getControl('Good', 'radio').waitFor();
    await page.evaluate(
      (mode) => window.leewardFakes.faults.setState({ database: mode }),
      database,
    );
    await page.getByLabel('Patterns tab').click();
    await captureScreen(imageName);
  });
}

test('Patterns with 10,000 episodes', async ({ app, captureScreen }) => {
  await app.open('/patterns', 'large');
  await app.getControl('Who or where', 'radio').waitFor();
  await captureScreen('patterns-large');
});
