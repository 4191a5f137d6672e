import { describeTimePattern, listTimePatternLines } from './timePattern';

function buildHourCounts(cells: [weekday: number, hour: number][]) {
  return cells.map(([weekday, hour]) => ({ weekday, hour, count: 1 }));
}

it.each([
  [0, 5, 'Most often in Sunday’s early hours: 2 of 3.'],
  [6, 11, 'Most often on Sunday mornings: 2 of 3.'],
  [12, 17, 'Most often on Sunday afternoons: 2 of 3.'],
  [18, 23, 'Most often on Sunday evenings: 2 of 3.'],
])('groups hours %i to %i into one part of a weekday', (firstHour, lastHour, expectedText) => {
  const hourCounts = buildHourCounts([
    [0, firstHour],
    [0, lastHour],
    [3, 9],
  ]);

  expect(describeTimePattern(hourCounts)).toBe(expectedText);
});

it('names only the part of the day when the weekdays tie', () => {
  const hourCounts = buildHourCounts([
    [0, 20],
    [1, 21],
    [2, 9],
  ]);

  expect(describeTimePattern(hourCounts)).toBe('Most often in the evening: 2 of 3.');
});

it('claims no pattern when the parts of the day tie too', () => {
  const hourCounts = buildHourCounts([
    [0, 20],
    [2, 9],
  ]);

  expect(describeTimePattern(hourCounts)).toBe('No single time stands out so far.');
});

it('lists every weekday in text, from the first day of the week', () => {
  const hourCounts = buildHourCounts([
    [0, 20],
    [1, 2],
    [1, 9],
  ]);

  expect(listTimePatternLines(hourCounts, 1)).toEqual([
    'Monday: 1 in the early hours, 1 in the morning',
    'Tuesday: none',
    'Wednesday: none',
    'Thursday: none',
    'Friday: none',
    'Saturday: none',
    'Sunday: 1 in the evening',
  ]);
});
