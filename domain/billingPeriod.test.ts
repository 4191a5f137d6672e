import { getNextRenewal, parseTrialDays } from './billingPeriod';

it.each([
  ['P7D', 7],
  ['P1W', 7],
  ['P2W', 14],
  ['P1M', null],
  ['', null],
])('parseTrialDays(%j) is %s', (duration, expected) => {
  expect(parseTrialDays(duration)).toBe(expected);
});

it.each([
  ['monthly', new Date(2027, 0, 30), new Date(2027, 0, 31)],
  ['monthly', new Date(2027, 0, 31), new Date(2027, 1, 28)],
  ['monthly', new Date(2027, 2, 1), new Date(2027, 2, 31)],
  ['yearly', new Date(2027, 2, 1), new Date(2028, 0, 31)],
])('a %s plan first billed on 31 January renews, as of %s, on %s', (period, now, expected) => {
  expect(getNextRenewal(new Date(2027, 0, 31), period, now)).toEqual(expected);
});
