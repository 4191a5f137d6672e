import { buildEpisode } from '@/dev/scenarios/builders';

import { describeEpisodeDate, formatRelockMessage } from './episodeText';

const FRIDAY = new Date(2027, 0, 8, 10);

function describeDate(date, settings = {}) {
  const episode = buildEpisode({ startedAt: date.toISOString() });
  return describeEpisodeDate(episode, FRIDAY, {
    weekStartsOn: 1,
    uses24HourClock: false,
    ...settings,
  });
}

describe('describeEpisodeDate', () => {
  it.each([
    [0, 'This week'],
    [1, 'Last week'],
  ])('with weekStartsOn %i puts the previous Sunday under "%s"', (weekStartsOn, expected) => {
    expect(describeDate(new Date(2027, 0, 3, 21), { weekStartsOn }).groupTitle).toBe(expected);
  });

  it('follows a 24-hour clock', () => {
    expect(describeDate(new Date(2027, 0, 6, 21, 20), { uses24HourClock: true }).timeLabel).toBe(
      'Wed, 21:20',
    );
  });

  it('groups an older episode by month, with its date', () => {
    expect(describeDate(new Date(2026, 11, 9, 22, 10))).toEqual({
      groupTitle: 'December 2026',
      timeLabel: 'Wed, Dec 9, 10:10 PM',
    });
  });
});

describe('formatRelockMessage', () => {
  it.each([
    [3, 'Trigger fingerprint'],
    [5, 'Time pattern'],
    [10, 'Resilience'],
  ])('at %i episodes names %s', (episodeCount, expectedTitle) => {
    expect(formatRelockMessage(episodeCount)).toContain(expectedTitle);
  });

  it.each([1, 2, 4, 9, 11])('is null at %i episodes', (episodeCount) => {
    expect(formatRelockMessage(episodeCount)).toBeNull();
  });
});
