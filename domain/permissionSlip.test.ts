import { formatSlipTotals, getSlipTextError, normalizeSlipText } from './permissionSlip';

it.each([
  [3, 11, '3 slips, used 11 times'],
  [1, 1, '1 slip, used once'],
  [2, 0, '2 slips'],
])('summarizes %d slips with %d uses as "%s"', (slipCount, usedCount, expectedText) => {
  expect(formatSlipTotals({ slipCount, usedCount })).toBe(expectedText);
});

it.each([
  [' rest ', 'rest'],
  ['I give myself permission to rest', 'rest'],
  ['i give myself permission to… rest', 'rest'],
  ['I give myself permission today', 'I give myself permission today'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSlipText(text)).toBe(expectedText);
});

it.each(['', '  ', 'I give myself permission to'])('rejects %j as unfinished', (text) => {
  expect(getSlipTextError(text)).toBe('Finish the sentence first. A few words will do.');
});

it.each([
  [200, null],
  [202, 'This is 2 characters too long.'],
])('validates a text of %d characters', (length, expectedError) => {
  expect(getSlipTextError('a'.repeat(length))).toBe(expectedError);
});
