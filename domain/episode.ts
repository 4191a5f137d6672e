import { HOUR_MS } from '@/constants/time';
import type { Episode } from '@/types/episode';
import { addDuration, getUtcOffsetMinutes } from '@/utils/dates';
import { trimToNull } from '@/utils/text';

/** An episode that ends at or above this intensity has not passed. */
export const HIGH_INTENSITY = 8;
export const FOLLOW_UP_DELAY_MS = 48 * HOUR_MS;
export const MAX_FOLLOW_UP_DISMISS_COUNT = 3;

const NO_FOLLOW_UP = {
  fearedOutcome: null,
  followUpDueAt: null,
  followUpState: 'none',
  followUpDismissCount: 0,
  followUpSnoozedUntil: null,
} as const;

export function createEpisode(id: string, source: Episode['source'], now: Date): Episode {
  return {
    id,
    startedAt: now.toISOString(),
    endedAt: now.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    source,
    category: 'other',
    triggerId: null,
    intensityBefore: null,
    intensityAfter: null,
    note: null,
    ...NO_FOLLOW_UP,
  };
}

/** Blank text removes the follow-up. Rewording keeps an answered or dismissed state. */
export function applyFearedOutcome(episode: Episode, text: string): Episode {
  const fearedOutcome = trimToNull(text);
  if (fearedOutcome === null) {
    return { ...episode, ...NO_FOLLOW_UP };
  }
  return {
    ...episode,
    fearedOutcome,
    followUpDueAt: addDuration(episode.endedAt, FOLLOW_UP_DELAY_MS),
    followUpState: episode.followUpState === 'none' ? 'pending' : episode.followUpState,
  };
}

/** Returns true when intensityAfter rose above intensityBefore or is at least HIGH_INTENSITY. */
export function isIntensityElevated({ intensityBefore, intensityAfter }: Episode): boolean {
  if (intensityAfter === null) {
    return false;
  }
  const hasRisen = intensityBefore !== null && intensityAfter > intensityBefore;
  return hasRisen || intensityAfter >= HIGH_INTENSITY;
}
