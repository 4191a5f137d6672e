import type { Day } from 'date-fns';

import type { HourCount, LabeledCount } from '@/types/pattern';
import { listWeekdays, WEEKDAYS, type Weekday } from '@/utils/calendar';
import { formatNumber } from '@/utils/text';

import { findUniqueMaximum, formatShare, sumCounts } from './counts';

const DAY_PART_HOUR_COUNT = 6;

const DAY_PARTS = [
  { id: 'earlyHours', startHour: 0, label: 'Early hours' },
  { id: 'morning', startHour: 6, label: 'Morning' },
  { id: 'afternoon', startHour: 12, label: 'Afternoon' },
  { id: 'evening', startHour: 18, label: 'Evening' },
];

export function countByDayPart(hourCounts: HourCount[]): LabeledCount[] {
  return DAY_PARTS.map(({ id, startHour, label }) => ({
    id,
    label,
    count: sumCounts(
      hourCounts.filter(({ hour }) => hour >= startHour && hour < startHour + DAY_PART_HOUR_COUNT),
    ),
  }));
}

function countWeekdayByDayPart(hourCounts: HourCount[], { index }: Weekday): LabeledCount[] {
  return countByDayPart(hourCounts.filter(({ weekday }) => weekday === index));
}

function formatWeekdayPart({ name }: Weekday, { id, label }: LabeledCount): string {
  return id === 'earlyHours' ? `in ${name}’s early hours` : `on ${name} ${label.toLowerCase()}s`;
}

/** Names the most frequent part of a weekday, else the most frequent part of the day, else no pattern. */
export function describeTimePattern(hourCounts: HourCount[]): string {
  const weekdayPartCounts = WEEKDAYS.flatMap((weekday) =>
    countWeekdayByDayPart(hourCounts, weekday).map((dayPart) => ({
      ...dayPart,
      label: formatWeekdayPart(weekday, dayPart),
    })),
  );
  const weekdayPart = findUniqueMaximum(weekdayPartCounts);
  if (weekdayPart !== null) {
    return `Most often ${weekdayPart.label}: ${formatShare(weekdayPart, hourCounts)}.`;
  }
  const dayPart = findUniqueMaximum(countByDayPart(hourCounts));
  if (dayPart !== null) {
    return `Most often in the ${dayPart.label.toLowerCase()}: ${formatShare(dayPart, hourCounts)}.`;
  }
  return 'No single time stands out so far.';
}

/** Returns the heatmap as text, one line for each weekday. */
export function listTimePatternLines(hourCounts: HourCount[], weekStartsOn: Day): string[] {
  return listWeekdays(weekStartsOn).map((weekday) => {
    const phrases = countWeekdayByDayPart(hourCounts, weekday)
      .filter(({ count }) => count > 0)
      .map(({ label, count }) => `${formatNumber(count)} in the ${label.toLowerCase()}`);
    return `${weekday.name}: ${phrases.length > 0 ? phrases.join(', ') : 'none'}`;
  });
}
