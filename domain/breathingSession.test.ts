import { buildBreathingSession } from './breathingSession';

it.each([
  ['4-4', 1, 8, 64_000],
  ['4-4', 3, 23, 184_000],
  ['4-4', 5, 38, 304_000],
  ['4-6', 1, 6, 60_000],
  ['4-6', 3, 18, 180_000],
  ['4-6', 5, 30, 300_000],
  ['4-7-8', 1, 4, 76_000],
  ['4-7-8', 3, 4, 76_000],
  ['4-7-8', 5, 4, 76_000],
])('%s for %i min is %i breaths in %i ms', (paceId, sessionMinutes, breathCount, durationMs) => {
  expect(buildBreathingSession({ paceId, sessionMinutes })).toMatchObject({
    breathCount,
    durationMs,
  });
});
