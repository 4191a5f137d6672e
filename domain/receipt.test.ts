import { assert, date, integer, property } from 'fast-check';

import { formatReceiptText, getDailyReceiptIndex, getReceiptTextError } from './receipt';

it.each([
  ['whitespace', ' \n', 'Add a few words first.'],
  ['2,000 emoji', '🌊'.repeat(2000), null],
  ['2,001 characters', 'a'.repeat(2001), 'This is 1 character too long.'],
])('validates a text of %s', (_description, text, expectedError) => {
  expect(getReceiptTextError(text)).toBe(expectedError);
});

it.each([
  ['compliment', 'Nice work', '“Nice work”'],
  ['compliment', 'Sam said "nice work"', 'Sam said "nice work"'],
  ['compliment', '“Nice work”', '“Nice work”'],
  ['win', 'Sent it', 'Sent it'],
] as const)('formats the %s %s as %s', (kind, text, expectedText) => {
  expect(formatReceiptText({ kind, text })).toBe(expectedText);
});

it.each([
  ['2027-01-11T08:00:00Z', 9],
  ['2027-01-12T07:59:00Z', 9],
  ['2027-01-12T08:00:00Z', 0],
])('in Los Angeles at %s, selects index %d of 10', (timestamp, expectedIndex) => {
  setTimeZone('America/Los_Angeles');

  expect(getDailyReceiptIndex(new Date(timestamp), 10)).toBe(expectedIndex);
});

it('selects an index within the receipts on every date', () => {
  const dates = date({ min: new Date(2020, 0), max: new Date(2100, 0), noInvalidDate: true });

  assert(
    property(dates, integer({ min: 1, max: 1000 }), (now, receiptCount) => {
      const index = getDailyReceiptIndex(now, receiptCount);

      expect(index).toBeGreaterThanOrEqual(0);
      expect(index).toBeLessThan(receiptCount);
    }),
  );
});
