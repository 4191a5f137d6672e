import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';

import { MOOD_LABELS } from '@/content/moods';
import { MOODS, type CheckIn } from '@/types/checkIn';
import type { DateRange } from '@/types/dateRange';
import type { LabeledCount } from '@/types/pattern';
import { listWeekdays, type Weekday } from '@/utils/calendar';
import { formatLocalDate } from '@/utils/dates';
import { formatCount, quoteText } from '@/utils/text';

import { findUniqueMaximum } from './counts';
import { RECENT_DAY_COUNT } from './resilience';

export interface WeekStripDay extends Weekday {
  isToday: boolean;
  isCheckedIn: boolean;
}

export function getWeekRange(now: Date, weekStartsOn: Day): DateRange {
  return { start: startOfWeek(now, { weekStartsOn }), end: endOfWeek(now, { weekStartsOn }) };
}

export function buildWeekStrip(checkIns: CheckIn[], now: Date, weekStartsOn: Day): WeekStripDay[] {
  const { start } = getWeekRange(now, weekStartsOn);
  return listWeekdays(weekStartsOn).map((weekday, dayOffset) => {
    const date = formatLocalDate(addDays(start, dayOffset));
    return {
      ...weekday,
      isToday: date === formatLocalDate(now),
      isCheckedIn: checkIns.some((checkIn) => checkIn.date === date),
    };
  });
}

export function countByMood(checkIns: CheckIn[]): LabeledCount[] {
  return MOODS.map((mood) => ({
    id: String(mood),
    label: MOOD_LABELS[mood],
    count: checkIns.filter((checkIn) => checkIn.mood === mood).length,
  }));
}

/** Ignores the order of recentCheckIns, so that it cannot announce a decline. */
export function describeMoods(recentCheckIns: CheckIn[]): string {
  const total = `${formatCount(recentCheckIns.length, 'check-in')} in ${RECENT_DAY_COUNT} days`;
  const maximum = findUniqueMaximum(countByMood(recentCheckIns));
  return maximum === null ? `${total}.` : `${total}, most often ${quoteText(maximum.label)}.`;
}
