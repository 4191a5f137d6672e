import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { Draft } from '@/types/draft';
import { addDuration } from '@/utils/dates';

export type DraftStatus = 'running' | 'finished' | 'released';

export type DraftTimer = Pick<Draft, 'parkedAt' | 'releaseAt' | 'state'>;

export function createDraftTimer(cooldownMs: number, now: Date): DraftTimer {
  const parkedAt = now.toISOString();
  return { parkedAt, releaseAt: addDuration(parkedAt, cooldownMs), state: 'parked' };
}

export function getCooldownMs({ parkedAt, releaseAt }: DraftTimer): number {
  return Date.parse(releaseAt) - Date.parse(parkedAt);
}

export function getRemainingMs({ releaseAt }: DraftTimer, now: Date): number {
  return Date.parse(releaseAt) - now.getTime();
}

export function getDraftStatus(timer: DraftTimer, now: Date): DraftStatus {
  if (timer.state === 'released') {
    return 'released';
  }
  return getRemainingMs(timer, now) > 0 ? 'running' : 'finished';
}

/** Returns the elapsed ratio of a running timer. It is 0 when now is before parkedAt. */
export function getElapsedRatio(timer: DraftTimer, now: Date): number {
  return Math.max(1 - getRemainingMs(timer, now) / getCooldownMs(timer), 0);
}

/** Returns, for example, "13h", "13m" or "45s". A positive remainingMs never yields a zero. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs > HOUR_MS - MINUTE_MS) {
    return `${Math.round(remainingMs / HOUR_MS)}h`;
  }
  if (remainingMs > MINUTE_MS - SECOND_MS) {
    return `${Math.ceil(remainingMs / MINUTE_MS)}m`;
  }
  return `${Math.ceil(remainingMs / SECOND_MS)}s`;
}

/**
 * Returns the next instant at which a countdown ticks: each whole minute before releaseAt, and each
 * second of the last minute. Returns null when no timer is running.
 */
export function getNextTickDate(timers: DraftTimer[], now: Date): Date | null {
  const delaysMs = timers
    .filter((timer) => getDraftStatus(timer, now) === 'running')
    .map((timer) => {
      const remainingMs = getRemainingMs(timer, now);
      const intervalMs = remainingMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
      return remainingMs % intervalMs || intervalMs;
    });
  return delaysMs.length === 0 ? null : new Date(now.getTime() + Math.min(...delaysMs));
}
