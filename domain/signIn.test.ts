import { assert, property, string, stringMatching } from 'fast-check';

import { ApiError } from '@/types/account';

import { formatDelay, formatSignInError, parseCodeInput } from './signIn';

describe('parseCodeInput', () => {
  it.each([
    ['a typed digit', '123', '12', '123'],
    ['a deleted digit', '12', '123', '12'],
    ['a seventh digit', '1234567', '123456', '123456'],
    ['a pasted code with a space', '123 456', '', '123456'],
    ['a pasted message', 'Your Leeward code is 012345\n\nIt works for 10 minutes', '', '012345'],
    ['a paste after typed digits', '98123456', '98', '123456'],
    ['an autofill that replaces typed digits', '123456', '12', '123456'],
  ])('handles %s', (_title, text, previousCode, expectedCode) => {
    expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
  });

  it('returns at most six digits for any text', () => {
    assert(
      property(string({ unit: 'grapheme' }), stringMatching(/^\d{0,6}$/), (text, previousCode) => {
        expect(parseCodeInput(previousCode + text, previousCode)).toMatch(/^\d{0,6}$/);
      }),
    );
  });
});

describe('formatDelay', () => {
  it.each([
    [1, '1 second'],
    [60, '60 seconds'],
    [61, '2 minutes'],
    [3601, '2 hours'],
  ])('formats %i seconds as %s', (delaySeconds, expectedText) => {
    expect(formatDelay(delaySeconds)).toBe(expectedText);
  });
});

describe('formatSignInError', () => {
  it.each([new ApiError('unavailable'), new Error('Keychain failure')])(
    'gives a general message for %s',
    (error) => {
      expect(formatSignInError(error)).toBe(
        'Sign-in isn’t working right now. Try again in a few minutes.',
      );
    },
  );
});
