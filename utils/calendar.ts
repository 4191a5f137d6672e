import type { Day } from 'date-fns';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { DateRange } from '@/types/dateRange';

export interface Weekday {
  /** 0 is Sunday. */
  index: number;
  name: string;
  initial: string;
}

export const WEEKDAYS: Weekday[] = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
].map((name, index) => ({ index, name, initial: name.charAt(0) }));

export function listWeekdays(weekStartsOn: Day): Weekday[] {
  return [...WEEKDAYS.slice(weekStartsOn), ...WEEKDAYS.slice(0, weekStartsOn)];
}

/** Returns the dayCount local dates that end with the date of now. */
export function getTrailingRange(now: Date, dayCount: number): DateRange {
  return { start: startOfDay(subDays(now, dayCount - 1)), end: endOfDay(now) };
}
