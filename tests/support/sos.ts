import { pressAnswer, pressControl, typeText } from './app';

export const FEAR_QUESTION = 'What are you afraid will happen next?';

export async function skipStages(skipCount: number) {
  for (let index = 0; index < skipCount; index += 1) {
    await pressControl('Skip');
  }
}

/** Goes from the first stage to the closing screen. */
export async function completeSos(intensityBefore = 8, intensityAfter = 4) {
  await pressAnswer('No reply');
  await pressAnswer(`${intensityBefore} out of 10`, 'radio');
  await skipStages(4);
  await pressAnswer(`${intensityAfter} out of 10`, 'radio');
}

/** Opens SOS from the current screen, closes it and saves fearedOutcome. */
export async function saveFearThroughSos(fearedOutcome: string) {
  await pressControl(/^SOS/);
  await pressControl('Close');
  await typeText(FEAR_QUESTION, fearedOutcome);
  await pressAnswer('Done');
}
