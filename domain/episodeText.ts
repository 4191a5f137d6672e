import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { format } from 'date-fns/format';

import type { SystemSettings } from '@/types/device';
import type { Episode } from '@/types/episode';
import { formatTime, toWallClockDate } from '@/utils/dates';

import { PATTERN_UNLOCKS } from './patternUnlocks';

/** Indexed by the number of calendar weeks before now. */
const RECENT_WEEK_TITLES = ['This week', 'Last week'];

interface EpisodeDateText {
  groupTitle: string;
  /** Includes the date unless groupTitle names the week. */
  timeLabel: string;
}

/** Describes startedAt at the episode's own UTC offset. */
export function describeEpisodeDate(
  { startedAt, utcOffsetMinutes }: Episode,
  now: Date,
  { weekStartsOn, uses24HourClock }: Pick<SystemSettings, 'weekStartsOn' | 'uses24HourClock'>,
): EpisodeDateText {
  const date = toWallClockDate(startedAt, utcOffsetMinutes);
  const time = formatTime(date, uses24HourClock);
  const weekTitle = RECENT_WEEK_TITLES[differenceInCalendarWeeks(now, date, { weekStartsOn })];
  return weekTitle === undefined
    ? { groupTitle: format(date, 'MMMM yyyy'), timeLabel: `${format(date, 'EEE, MMM d')}, ${time}` }
    : { groupTitle: weekTitle, timeLabel: `${format(date, 'EEE')}, ${time}` };
}

/** Explains which Patterns card locks when one of episodeCount episodes is deleted, if any does. */
export function formatRelockMessage(episodeCount: number): string | null {
  const unlock = Object.values(PATTERN_UNLOCKS).find((card) => card.episodeCount === episodeCount);
  return unlock === undefined
    ? null
    : `${unlock.title} in Patterns needs ${episodeCount} entries, so it locks again until you log one more.`;
}
