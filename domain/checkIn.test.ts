import { buildCheckIn, buildCheckIns } from '@/tests/support/checkIns';
import { setTimeZone } from '@/tests/support/timeZone';

import { buildWeekStrip, describeMoods } from './checkIn';

it.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
  [6, 'SSMTWTF'],
])('starts the week strip on weekday %i', (weekStartsOn, expectedInitials) => {
  const days = buildWeekStrip([], new Date(2027, 0, 8), weekStartsOn);

  expect(days.map((day) => day.initial).join('')).toBe(expectedInitials);
});

it('marks only today as today', () => {
  const days = buildWeekStrip([], new Date(2027, 0, 8, 23, 59), 1);

  expect(days.filter((day) => day.isToday)).toMatchObject([{ name: 'Friday' }]);
});

it('marks the right weekday after a 25-hour day', () => {
  setTimeZone('America/New_York');

  const days = buildWeekStrip(buildCheckIns(['2027-11-08']), new Date(2027, 10, 10), 0);

  expect(days.filter((day) => day.isCheckedIn)).toMatchObject([{ name: 'Monday' }]);
});

it('names the most frequent mood', () => {
  const checkIns = [4, 4, 2].map((mood) => buildCheckIn({ mood }));

  expect(describeMoods(checkIns)).toBe('3 check-ins in 30 days, most often “Good”.');
});

it('names no mood on a tie', () => {
  const checkIns = [5, 3, 1].map((mood) => buildCheckIn({ mood }));

  expect(describeMoods(checkIns)).toBe('3 check-ins in 30 days.');
});
