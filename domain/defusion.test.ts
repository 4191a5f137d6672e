import { array, assert, constantFrom, property, string, stringMatching } from 'fast-check';

import { canSplitWords, isValidDefusionText, splitWords } from './defusion';

describe('splitWords', () => {
  it.each([
    ['I am a burden.', ['I', 'am', 'a', 'burden']],
    ['Useless!!!', ['Useless']],
    ['lazy,stupid...again—why?', ['lazy', 'stupid', 'again', 'why']],
    ["“weird” (really) 'odd'", ['weird', 'really', 'odd']],
    ["I’m self-centered, can't stop", ['I’m', 'self-centered', "can't", 'stop']],
    ['*so* f**king late', ['so', 'f**king', 'late']],
    ['late at 3:30', ['late', 'at', '3:30']],
    [' too\n\tmuch\u00A0again ', ['too', 'much', 'again']],
    ['¿Soy inútil?', ['Soy', 'inútil']],
    ['मैं बोझ हूँ।', ['मैं', 'बोझ', 'हूँ']],
    ['a 🤡', ['a', '🤡']],
    ['?!…', []],
  ])('splits %j', (thought, expectedWords) => {
    expect(splitWords(thought)).toEqual(expectedWords);
  });

  it('recovers words that any separator joins', () => {
    const separators = constantFrom(' ', ', ', '...', '—', '\n', '/', '?! ', ' - ');
    assert(
      property(array(stringMatching(/^[a-zé]+$/)), separators, (words, separator) => {
        expect(splitWords(words.join(separator))).toEqual(words);
      }),
    );
  });

  it('drops no letter of any text', () => {
    assert(
      property(string({ unit: 'grapheme' }), (thought) => {
        expect(splitWords(thought).join('').match(/\p{L}/gu)).toEqual(thought.match(/\p{L}/gu));
      }),
    );
  });
});

it.each([
  ['Useless', true],
  ['나는 짐이다', true],
  ['私は迷惑だ。', false],
  ['我是负担', false],
  ['ฉันเป็นภาระ', false],
  ['???', false],
])('canSplitWords(%j) is %s', (thought, expected) => {
  expect(canSplitWords(thought)).toBe(expected);
});

it.each([
  ['whitespace', false, ' \n'],
  ['200 emoji', true, '🤡'.repeat(200)],
  ['201 letters', false, 'a'.repeat(201)],
])('isValidDefusionText of %s is %s', (_, expected, text) => {
  expect(isValidDefusionText(text)).toBe(expected);
});
