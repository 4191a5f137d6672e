import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { setTimeZone } from '@/tests/support/timeZone';

import {
  createDraftTimer,
  formatCountdown,
  getDraftStatus,
  getElapsedRatio,
  getNextTickDate,
} from './draftTimer';

const PARKED_DATE = new Date('2027-01-08T10:00:00.000Z');
const TIMER = createDraftTimer(20 * MINUTE_MS, PARKED_DATE);

it('keeps a 24-hour cool-down at 24 hours across a daylight saving change', () => {
  setTimeZone('America/New_York');

  const timer = createDraftTimer(DAY_MS, new Date('2027-03-13T17:00:00.000Z'));

  expect(timer.releaseAt).toBe('2027-03-14T17:00:00.000Z');
});

it.each([
  ['2027-01-08T10:19:59.999Z', 'running'],
  ['2027-01-08T10:20:00.000Z', 'finished'],
])('at %s a 20-minute timer is %s', (timestamp, expectedStatus) => {
  expect(getDraftStatus(TIMER, new Date(timestamp))).toBe(expectedStatus);
});

it.each([
  ['2027-01-08T09:00:00.000Z', 0],
  ['2027-01-08T10:05:00.000Z', 0.25],
])('at %s the elapsed ratio is %d', (timestamp, expectedRatio) => {
  expect(getElapsedRatio(TIMER, new Date(timestamp))).toBe(expectedRatio);
});

it.each([
  [DAY_MS, '24h'],
  [HOUR_MS + MINUTE_MS, '1h'],
  [59 * MINUTE_MS + 1, '1h'],
  [59 * MINUTE_MS, '59m'],
  [MINUTE_MS + 1, '2m'],
  [MINUTE_MS, '1m'],
  [59_000, '59s'],
  [1, '1s'],
])('formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

it('has no next tick once every timer has finished', () => {
  expect(getNextTickDate([TIMER], new Date(TIMER.releaseAt))).toBeNull();
});

it('puts the next tick between now and the earliest releaseAt', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: DAY_MS }), { minLength: 1 }), (cooldownsMs) => {
      const timers = cooldownsMs.map((cooldownMs) => createDraftTimer(cooldownMs, PARKED_DATE));

      const delayMs = getNextTickDate(timers, PARKED_DATE) - PARKED_DATE;

      expect(delayMs).toBeGreaterThan(0);
      expect(delayMs).toBeLessThanOrEqual(Math.min(...cooldownsMs));
    }),
  );
});
