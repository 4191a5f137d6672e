import { TEXT_LIMITS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { Episode } from '@/types/episode';
import type { EpisodeFormValues, QuickLogValues, ValidQuickLogValues } from '@/types/episodeForm';
import { intensitySchema } from '@/types/fields';
import { addDuration, getUtcOffsetMinutes, toWallClockDate } from '@/utils/dates';
import { isWithinLimit, trimToNull } from '@/utils/text';

import { applyFearedOutcome } from './episode';

export function isQuickLogValid(values: QuickLogValues): values is ValidQuickLogValues {
  return (
    values.category !== null &&
    intensitySchema.safeParse(values.intensityBefore).success &&
    isWithinLimit(values.note, TEXT_LIMITS.note)
  );
}

function getWallClockMs({ startedAt, utcOffsetMinutes }: Episode): number {
  return toWallClockDate(startedAt, utcOffsetMinutes).getTime();
}

export function toEpisodeFormValues(episode: Episode): EpisodeFormValues {
  return {
    category: episode.category,
    triggerId: episode.triggerId,
    intensityBefore: episode.intensityBefore,
    intensityAfter: episode.intensityAfter,
    wallClockMs: getWallClockMs(episode),
    note: episode.note ?? '',
    fearedOutcome: episode.fearedOutcome ?? '',
  };
}

/**
 * Moves episode to a wall-clock time and keeps its duration. An episode from the device's time
 * zone takes that zone's offset on the new date; one from another zone keeps its own offset.
 */
function moveEpisode(episode: Episode, wallClockMs: number): Episode {
  if (wallClockMs === getWallClockMs(episode)) {
    return episode;
  }
  const deviceOffsetMinutes = getUtcOffsetMinutes(new Date(wallClockMs));
  const isFromDeviceZone =
    episode.utcOffsetMinutes === getUtcOffsetMinutes(new Date(episode.startedAt));
  const utcOffsetMinutes = isFromDeviceZone ? deviceOffsetMinutes : episode.utcOffsetMinutes;
  const startedAtMs = wallClockMs + (deviceOffsetMinutes - utcOffsetMinutes) * MINUTE_MS;
  return {
    ...episode,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: addDuration(episode.endedAt, startedAtMs - Date.parse(episode.startedAt)),
    utcOffsetMinutes,
    followUpSnoozedUntil: null,
  };
}

/** An unchanged time is never in the future, even after the device's clock was set back. */
export function isMovedToFuture(episode: Episode, wallClockMs: number, now: Date): boolean {
  const { startedAt } = moveEpisode(episode, wallClockMs);
  return startedAt !== episode.startedAt && new Date(startedAt) > now;
}

export function isEpisodeFormValid(
  episode: Episode,
  values: EpisodeFormValues,
  now: Date,
): boolean {
  return (
    isWithinLimit(values.note, TEXT_LIMITS.note) &&
    isWithinLimit(values.fearedOutcome, TEXT_LIMITS.note) &&
    !isMovedToFuture(episode, values.wallClockMs, now)
  );
}

export function applyEpisodeForm(
  episode: Episode,
  { wallClockMs, note, fearedOutcome, ...fields }: EpisodeFormValues,
): Episode {
  return applyFearedOutcome(
    { ...moveEpisode(episode, wallClockMs), ...fields, note: trimToNull(note) },
    fearedOutcome,
  );
}
