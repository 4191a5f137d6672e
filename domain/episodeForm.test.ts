import * as fc from 'fast-check';

import { buildEpisode } from '@/dev/scenarios/builders';
import { setTimeZone } from '@/tests/support/timeZone';

import {
  applyEpisodeForm,
  isMovedToFuture,
  isQuickLogValid,
  toEpisodeFormValues,
} from './episodeForm';

function editEpisode(episode, changes) {
  return applyEpisodeForm(episode, { ...toEpisodeFormValues(episode), ...changes });
}

beforeEach(() => setTimeZone('America/New_York'));

describe('isQuickLogValid', () => {
  it.each([
    [null, false],
    [-1, false],
    [0, true],
    [2.5, false],
    [10, true],
    [11, false],
  ])('for an intensityBefore of %p is %p', (intensityBefore, expected) => {
    expect(isQuickLogValid({ category: 'tone', intensityBefore, triggerId: null, note: '' })).toBe(
      expected,
    );
  });
});

describe('applyEpisodeForm', () => {
  it('changes nothing for unedited values, at any time or offset', () => {
    const dateArbitrary = fc.date({
      min: new Date(2026, 0, 1),
      max: new Date(2028, 0, 1),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -720, max: 840 }), (date, utcOffsetMinutes) => {
        const episode = buildEpisode({ startedAt: date.toISOString(), utcOffsetMinutes });

        expect(editEpisode(episode, {})).toEqual(episode);
      }),
    );
  });

  it('sets followUpDueAt 48 elapsed hours later across a clock change', () => {
    const episode = buildEpisode({ startedAt: new Date(2027, 2, 12, 21).toISOString() });

    const { followUpDueAt } = editEpisode(episode, { fearedOutcome: 'I will be fired' });

    expect(new Date(followUpDueAt)).toEqual(new Date(2027, 2, 14, 22));
  });

  it('keeps the duration of a moved episode', () => {
    const episode = buildEpisode({
      startedAt: '2027-01-08T15:00:00.000Z',
      endedAt: '2027-01-08T15:02:00.000Z',
    });

    const { endedAt } = editEpisode(episode, { wallClockMs: new Date(2027, 0, 7, 9).getTime() });

    expect(endedAt).toBe('2027-01-07T14:02:00.000Z');
  });

  it('moves followUpDueAt with the episode', () => {
    const episode = editEpisode(buildEpisode(), { fearedOutcome: 'I will be fired' });

    const { followUpDueAt } = editEpisode(episode, {
      wallClockMs: new Date(2027, 0, 7, 9).getTime(),
    });

    expect(followUpDueAt).toBe('2027-01-09T14:00:00.000Z');
  });

  it('reads a new time at the offset of an episode from another time zone', () => {
    const episode = buildEpisode({ startedAt: '2027-01-10T23:00:00.000Z', utcOffsetMinutes: 540 });

    const movedEpisode = editEpisode(episode, { wallClockMs: new Date(2027, 0, 11, 7).getTime() });

    expect(movedEpisode).toMatchObject({
      startedAt: '2027-01-10T22:00:00.000Z',
      utcOffsetMinutes: 540,
    });
  });

  it('takes the offset of the new date when moved across a clock change', () => {
    const episode = buildEpisode({ startedAt: '2027-03-15T13:00:00.000Z' });

    const movedEpisode = editEpisode(episode, { wallClockMs: new Date(2027, 2, 13, 9).getTime() });

    expect(movedEpisode).toMatchObject({
      startedAt: '2027-03-13T14:00:00.000Z',
      utcOffsetMinutes: -300,
    });
  });
});

describe('isMovedToFuture', () => {
  it('is false for an unchanged time after the clock was set back', () => {
    const episode = buildEpisode({ startedAt: '2027-01-08T15:00:00.000Z' });
    const { wallClockMs } = toEpisodeFormValues(episode);

    expect(isMovedToFuture(episode, wallClockMs, new Date('2027-01-01T00:00:00.000Z'))).toBe(false);
  });
});
