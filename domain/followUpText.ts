import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { FollowUp } from '@/types/followUp';
import {
  formatMidSentenceDay,
  formatMonthDay,
  formatRelativeDay,
  isTodayOrYesterday,
  toWallClockDate,
} from '@/utils/dates';

import { MAX_FOLLOW_UP_DISMISS_COUNT } from './episode';
import { isFollowUpDue } from './followUp';

/** Returns the date on which the fear was named, for display. */
export function getFearDate({ createdAt, utcOffsetMinutes }: FollowUp): Date {
  return utcOffsetMinutes === null
    ? new Date(createdAt)
    : toWallClockDate(createdAt, utcOffsetMinutes);
}

/** Returns, for example, "A worry from Wednesday". It never contains the user's text. */
export function formatFollowUpSummary(followUp: FollowUp, now: Date): string {
  const noun = followUp.episodeId === null ? 'prediction' : 'worry';
  return `A ${noun} from ${formatMidSentenceDay(getFearDate(followUp), now)}`;
}

export function formatFearCaption(followUp: FollowUp, now: Date): string {
  const date = getFearDate(followUp);
  const day = formatRelativeDay(date, now);
  return `${isTodayOrYesterday(date, now) ? day : `On ${day}`} you were afraid that`;
}

export function formatFollowUpTitle(followUp: FollowUp, now: Date): string {
  return differenceInCalendarDays(now, getFearDate(followUp)) === 2
    ? 'Two days later'
    : 'Looking back';
}

export function formatWaitingStatus(followUp: FollowUp, now: Date): string {
  return isFollowUpDue(followUp, now)
    ? 'Ready to check'
    : `Check on ${formatMonthDay(new Date(followUp.checkAt), now)}`;
}

export function formatPostponeMessage(dismissCount: number): string {
  return dismissCount < MAX_FOLLOW_UP_DISMISS_COUNT
    ? 'No rush. It will be on Home tomorrow.'
    : 'We won’t ask again. You can still answer it in your journal.';
}
