import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Draft } from '@/types/draft';
import { formatMidSentenceDay, formatTime } from '@/utils/dates';

import { getCooldownMs, getDraftStatus, getRemainingMs, type DraftTimer } from './draftTimer';

const TYPED_PREFIX_PATTERN = /^to[:\s]+(?=\S)/i;

/** Returns "To my sister", whether or not label starts with "To". */
export function formatRecipient({ label }: Pick<Draft, 'label'>): string {
  return label === null ? 'A message' : `To ${label.replace(TYPED_PREFIX_PATTERN, '')}`;
}

/** Uses a no-break space, so that the unit never wraps alone. */
function formatCooldown(cooldownMs: number): string {
  return cooldownMs < HOUR_MS
    ? `${Math.round(cooldownMs / MINUTE_MS)}\u00A0min`
    : `${Math.round(cooldownMs / HOUR_MS)}\u00A0h`;
}

/** Returns "Parked 9:34 AM · 20 min" for a running timer, or else "Parked yesterday, 4:12 PM". */
export function formatParkedTime(timer: DraftTimer, now: Date, uses24HourClock: boolean): string {
  const parkedDate = new Date(timer.parkedAt);
  const dayText = formatMidSentenceDay(parkedDate, now);
  const timeText = formatTime(parkedDate, uses24HourClock);
  if (getDraftStatus(timer, now) !== 'running') {
    return `Parked ${dayText}, ${timeText}`;
  }
  const startText = isSameDay(parkedDate, now) ? timeText : dayText;
  return `Parked ${startText} · ${formatCooldown(getCooldownMs(timer))}`;
}

/** Returns, for example, "13 minutes left", rounded as formatCountdown rounds. */
export function formatRemainingTime(timer: DraftTimer, now: Date): string {
  const roundingMethod = getRemainingMs(timer, now) > HOUR_MS ? 'round' : 'ceil';
  return `${formatDistanceStrict(timer.releaseAt, now, { roundingMethod })} left`;
}

export function formatDraftAge({ createdAt }: Pick<Draft, 'createdAt'>, now: Date): string {
  return `You wrote this ${formatDistanceStrict(createdAt, now)} ago.`;
}
