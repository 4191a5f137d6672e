import { parseMarkdown } from './articleMarkdown';

it('parses a heading', () => {
  expect(parseMarkdown('## The wait')).toEqual([{ type: 'heading', text: 'The wait' }]);
});

it('splits a paragraph into spans', () => {
  expect(parseMarkdown('It is **small**.[^canu-2007] Next.')).toEqual([
    {
      type: 'paragraph',
      spans: [
        { type: 'text', text: 'It is ' },
        { type: 'strong', text: 'small' },
        { type: 'text', text: '.' },
        { type: 'marker', sourceId: 'canu-2007' },
        { type: 'text', text: ' Next.' },
      ],
    },
  ]);
});

it('parses a marker in a list item', () => {
  expect(parseMarkdown('- One[^canu-2007]')).toEqual([
    {
      type: 'list',
      items: [
        [
          { type: 'text', text: 'One' },
          { type: 'marker', sourceId: 'canu-2007' },
        ],
      ],
    },
  ]);
});

it('parses a paragraph of one link as a button', () => {
  expect(parseMarkdown('[See crisis lines](/crisis)')).toEqual([
    { type: 'button', label: 'See crisis lines', route: '/crisis' },
  ]);
});

it('does not escape punctuation as HTML entities', () => {
  expect(parseMarkdown(`"A&E" isn't far`)).toEqual([
    { type: 'paragraph', spans: [{ type: 'text', text: `"A&E" isn't far` }] },
  ]);
});

it.each([
  ['> Quoted', 'Unsupported block token type "blockquote": > Quoted'],
  ['See [this](/crisis)', 'Unsupported inline token type "link": [this](/crisis)'],
])('rejects the unsupported syntax %s', (markdown, expectedMessage) => {
  expect(() => parseMarkdown(markdown)).toThrow(expectedMessage);
});
