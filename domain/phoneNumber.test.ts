import * as fc from 'fast-check';

import { parsePhoneNumber } from './phoneNumber';

it.each([
  ['988', 'tel:988'],
  ['(212) 555-0142', 'tel:2125550142'],
  [' 212.555.0142\n', 'tel:2125550142'],
  ['212/555 0142', 'tel:2125550142'],
  ['(+1) 212–555–0142', 'tel:+12125550142'],
  ['\u202A+1\u00A0(212)\u00A0555\u20110142\u202C', 'tel:+12125550142'],
  ['+1 (0)212 555 0142', 'tel:+12125550142'],
  ['＋１ ２１２－５５５－０１４２', 'tel:+12125550142'],
  ['٢١٢٥٥٥٠١٤٢', 'tel:2125550142'],
  ['۲۱۲۵۵۵۰۱۴۲', 'tel:2125550142'],
  ['tel:+1-212-555-0142', 'tel:+12125550142'],
  ['Mobile: 212 555 0142', 'tel:2125550142'],
  ['212 555 0142 (work)', 'tel:2125550142'],
  ['212-555-0142 ext. 12', 'tel:2125550142,12'],
  ['212-555-0142, Ext 12', 'tel:2125550142,12'],
  ['212-555-0142x12', 'tel:2125550142,12'],
  ['212-555-0142 #12', 'tel:2125550142,12'],
  ['2125550142,12', 'tel:2125550142,12'],
])('dials %j as %s', (text, url) => {
  expect(parsePhoneNumber(text)).toEqual({ isValid: true, url });
});

it.each([
  ['555-0142 / 555-0143', 'multipleNumbers'],
  ['555-0142, 5550143', 'multipleNumbers'],
  ['212-555-0142 or 212-555-0143', 'multipleNumbers'],
  ['1-800-555-HELP', 'invalidCharacters'],
  ['ask at the desk', 'invalidCharacters'],
  ['555-0142?body=hello', 'invalidCharacters'],
  ['55', 'tooShort'],
  ['212 555 0142 212 555 0143', 'tooLong'],
])('rejects %j as %s', (text, problem) => {
  expect(parsePhoneNumber(text)).toEqual({ isValid: false, problem });
});

it('dials the same digits whatever punctuation separates them', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '(', ')', '\u00A0', '\u200E'), {
    minLength: 10,
    maxLength: 10,
  });

  fc.assert(
    fc.property(separators, (values) => {
      const text = [...'2125550142'].map((digit, index) => digit + values[index]).join('');

      expect(parsePhoneNumber(text)).toEqual({ isValid: true, url: 'tel:2125550142' });
    }),
  );
});
