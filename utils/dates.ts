import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

import { MINUTE_MS } from '@/constants/time';

const DAYS_PER_WEEK = 7;

/** Returns the device's local date as YYYY-MM-DD. Read it back with date-fns/parseISO. */
export function formatLocalDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the device's offset at date, positive east of UTC. */
export function getUtcOffsetMinutes(date: Date): number {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return 0 - date.getTimezoneOffset();
}

/**
 * Returns a Date whose local fields equal the wall-clock time of timestamp at utcOffsetMinutes.
 * The result is for display only: it is a different instant.
 */
export function toWallClockDate(timestamp: string, utcOffsetMinutes: number): Date {
  const shiftedDate = new Date(Date.parse(timestamp) + utcOffsetMinutes * MINUTE_MS);
  return new Date(
    shiftedDate.getUTCFullYear(),
    shiftedDate.getUTCMonth(),
    shiftedDate.getUTCDate(),
    shiftedDate.getUTCHours(),
    shiftedDate.getUTCMinutes(),
  );
}

export function addDuration(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Returns timeOfDay (HH:mm) on the local date of day. */
export function setTimeOfDay(day: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "January 15", with the year when it differs from that of now. */
export function formatMonthDay(date: Date, now: Date): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'MMMM d' : 'MMMM d, yyyy');
}

/** Returns "Today", "Yesterday", a weekday within the past week, or else the date. */
export function formatRelativeDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount > 0 && dayCount < DAYS_PER_WEEK
    ? format(date, 'EEEE')
    : formatMonthDay(date, now);
}

export function isTodayOrYesterday(date: Date, now: Date): boolean {
  return [0, 1].includes(differenceInCalendarDays(now, date));
}

/** Like formatRelativeDay, with "today" and "yesterday" in lowercase. */
export function formatMidSentenceDay(date: Date, now: Date): string {
  const dayText = formatRelativeDay(date, now);
  return isTodayOrYesterday(date, now) ? dayText.toLowerCase() : dayText;
}

/** Returns timeOfDay (HH:mm) on a fixed date that has no daylight saving transition. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return setTimeOfDay(new Date(2027, 0, 1), timeOfDay);
}

export function formatTimeOfDay(timeOfDay: string, uses24HourClock: boolean): string {
  return formatTime(parseTimeOfDay(timeOfDay), uses24HourClock);
}
