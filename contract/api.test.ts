import { assert, constantFrom, property, stringMatching } from 'fast-check';

import { codeSchema, emailSchema } from './api';

describe('emailSchema', () => {
  it.each([
    [' Sam@Example.com ', 'sam@example.com'],
    ['\u00a0sam@example.com\r\n', 'sam@example.com'],
    ['ｓａｍ＠example.com', 'sam@example.com'],
    ["Sam.O'Neil+leeward@mail.example.org", "sam.o'neil+leeward@mail.example.org"],
  ])('normalizes %j', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  it.each([
    '',
    'sam@example',
    '"sam@example.com" <alex@example.com>',
    'group:sam@example.com;',
    'sam@example.com\r\nBcc: alex@example.com',
    `${'s'.repeat(243)}@example.com`,
  ])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });

  it('rejects any two addresses in one field', () => {
    const address = stringMatching(/^[a-z]{1,12}@example\.com$/);
    const separators = constantFrom('', ',', ', ', ';', ' ', '\n', '，');

    assert(
      property(address, separators, address, (first, separator, second) => {
        expect(emailSchema.safeParse(first + separator + second).success).toBe(false);
      }),
    );
  });
});

describe('codeSchema', () => {
  it.each(['012345', '012 345', ' 012-345\n', '０１２３４５'])('normalizes %j', (input) => {
    expect(codeSchema.parse(input)).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a', 123456])('rejects %j', (input) => {
    expect(codeSchema.safeParse(input).success).toBe(false);
  });
});
