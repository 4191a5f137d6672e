import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEpisode, insertEpisodeWithFear, type SampleFear } from '@/dev/scenarios/builders';
import type { Episode } from '@/types/episode';

import { pressAnswer, pressControl, runAndFlush, typeText } from './app';
import { FEAR_QUESTION } from './sos';
import type { TestEnvironment } from './testEnvironment';

const FEAR_TEXT = 'They will stop replying';
export const FOLLOW_UP_CARD = /^What actually happened\?/;

export async function adjustSlider(label: string, actionName: 'increment' | 'decrement') {
  const slider = screen.getByRole('adjustable', { name: label });
  await runAndFlush(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Fills the open Quick Log with the category "The wait" and an intensity of 5. */
export async function fillQuickLog() {
  await pressControl('The wait', 'radio');
  await adjustSlider('How strong?', 'increment');
}

/** Goes from Home through Quick Log and its question, and back. */
export async function logEpisode(fearedOutcome = '') {
  await pressControl('Log');
  await fillQuickLog();
  await pressControl('Save');
  await typeText(FEAR_QUESTION, fearedOutcome);
  await pressAnswer('Done');
}

/** By default the episode is from Wednesday 6 January at 09:00, so its follow-up is due. */
export async function insertFear(
  { database }: TestEnvironment,
  fear: Partial<SampleFear> = {},
  overrides: Partial<Episode> = {},
) {
  const episode = buildEpisode({ startedAt: new Date(2027, 0, 6, 9).toISOString(), ...overrides });
  await database.write((connection) =>
    insertEpisodeWithFear(connection, episode, { text: FEAR_TEXT, ...fear }),
  );
  return episode;
}
