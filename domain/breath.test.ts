import { assert, integer, property } from 'fast-check';

import { DEFAULT_PACE, getBreathState } from './breath';

const PACE_WITH_HOLD = { inhaleMs: 4000, holdMs: 7000, exhaleMs: 8000 };

it.each([
  [0, 'inhale', 0],
  [3999, 'inhale', 0],
  [4000, 'exhale', 0],
  [9999, 'exhale', 0],
  [10_000, 'inhale', 1],
])('at %i ms of the 4-6 pace is in the %s of breath index %i', (elapsedMs, phase, breathIndex) => {
  expect(getBreathState(DEFAULT_PACE, elapsedMs)).toMatchObject({ phase, breathIndex });
});

it('stays at level 1 during a hold', () => {
  expect(getBreathState(PACE_WITH_HOLD, 8000)).toMatchObject({ phase: 'hold', level: 1 });
});

it('never changes the level by 1% or more within one frame', () => {
  assert(
    property(integer({ min: 0, max: 300_000 }), (elapsedMs) => {
      const change =
        getBreathState(PACE_WITH_HOLD, elapsedMs + 16).level -
        getBreathState(PACE_WITH_HOLD, elapsedMs).level;

      expect(Math.abs(change)).toBeLessThan(0.01);
    }),
  );
});

it('calls only worklets from getBreathState, which runs on the UI thread', () => {
  function listPlainFunctions(callee) {
    if (callee.__workletHash === undefined) {
      return [callee.name];
    }
    const capturedFunctions = Object.values(callee.__closure).filter(
      (value) => typeof value === 'function',
    );
    return capturedFunctions.flatMap(listPlainFunctions);
  }

  expect(listPlainFunctions(getBreathState)).toEqual([]);
});
