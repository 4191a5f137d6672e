import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';

import {
  formatDraftAge,
  formatParkedTime,
  formatRecipient,
  formatRemainingTime,
} from './draftText';
import { createDraftTimer } from './draftTimer';

const NOW = new Date(2027, 0, 8, 9, 41);

it.each([
  [null, 'A message'],
  ['my sister', 'To my sister'],
  ['To Sam', 'To Sam'],
  ['to: Sam', 'To Sam'],
  ['Tom', 'To Tom'],
])('formats the label %j as %j', (label, expectedText) => {
  expect(formatRecipient({ label })).toBe(expectedText);
});

it.each([
  ['Parked 9:34 AM · 20\u00A0min', new Date(2027, 0, 8, 9, 34), 20 * MINUTE_MS],
  ['Parked yesterday · 24\u00A0h', new Date(2027, 0, 7, 22, 41), DAY_MS],
  ['Parked yesterday, 4:12 PM', new Date(2027, 0, 7, 16, 12), HOUR_MS],
  ['Parked Monday, 4:12 PM', new Date(2027, 0, 4, 16, 12), HOUR_MS],
])('formats "%s"', (expectedText, parkedDate, cooldownMs) => {
  expect(formatParkedTime(createDraftTimer(cooldownMs, parkedDate), NOW, false)).toBe(expectedText);
});

it('follows a 24-hour clock', () => {
  const timer = createDraftTimer(HOUR_MS, new Date(2027, 0, 7, 16, 12));

  expect(formatParkedTime(timer, NOW, true)).toBe('Parked yesterday, 16:12');
});

it.each([
  [13 * HOUR_MS + MINUTE_MS, '13 hours left'],
  [12 * MINUTE_MS + 1, '13 minutes left'],
  [1, '1 second left'],
])('describes %d remaining ms as "%s"', (cooldownMs, expectedText) => {
  expect(formatRemainingTime(createDraftTimer(cooldownMs, NOW), NOW)).toBe(expectedText);
});

it('dates a draft by createdAt', () => {
  const createdAt = new Date(2027, 0, 7, 16, 41).toISOString();

  expect(formatDraftAge({ createdAt }, NOW)).toBe('You wrote this 17 hours ago.');
});
