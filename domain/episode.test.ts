import { assert, date, property } from 'fast-check';

import { buildEpisode } from '@/dev/scenarios/builders';

import { applyFearedOutcome, isIntensityElevated } from './episode';

describe('applyFearedOutcome', () => {
  it('sets followUpDueAt to 48 hours after any endedAt', () => {
    assert(
      property(
        date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true }),
        (endedAt) => {
          const episode = applyFearedOutcome(
            buildEpisode({ endedAt: endedAt.toISOString() }),
            'They will leave',
          );

          expect(Date.parse(episode.followUpDueAt) - endedAt.getTime()).toBe(172_800_000);
        },
      ),
    );
  });

  it('removes the follow-up for blank text', () => {
    const pendingEpisode = applyFearedOutcome(buildEpisode(), 'They will leave');

    expect(applyFearedOutcome(pendingEpisode, ' \n')).toMatchObject({
      fearedOutcome: null,
      followUpDueAt: null,
      followUpState: 'none',
    });
  });

  it('keeps the answered state when the text is reworded', () => {
    const episode = buildEpisode({ fearedOutcome: 'They will leave', followUpState: 'answered' });

    expect(applyFearedOutcome(episode, 'She will leave').followUpState).toBe('answered');
  });
});

describe('isIntensityElevated', () => {
  it.each([
    [4, 5, true],
    [10, 8, true],
    [null, 8, true],
    [9, 7, false],
    [5, 5, false],
    [null, 7, false],
    [9, null, false],
  ])('from %s to %s is %s', (intensityBefore, intensityAfter, expected) => {
    expect(isIntensityElevated(buildEpisode({ intensityBefore, intensityAfter }))).toBe(expected);
  });
});
