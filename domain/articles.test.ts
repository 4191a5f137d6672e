import { WHAT_RSD_IS } from '@/content/articles/whatRsdIs';

import { countWords, findNextArticle, formatArticleDetails, listCitations } from './articles';

const FREE_IDS = ['what-rsd-is', 'slow-breathing', 'getting-help'];

it('numbers citations in the order of their first markers', () => {
  const citations = listCitations({
    summary: 'A.[^woo-2014]',
    body: 'B.[^canu-2007] C.[^woo-2014]',
  });

  expect(citations).toMatchObject([
    { marker: 1, id: 'woo-2014' },
    { marker: 2, id: 'canu-2007' },
  ]);
});

it('rejects a marker with no source', () => {
  expect(() => listCitations({ summary: '', body: 'A.[^unknown]' })).toThrow(
    'sourceId must be an id in SOURCES, got "unknown"',
  );
});

it('leaves Markdown syntax out of the word count', () => {
  expect(countWords('## One two\n\n- **Three**.[^woo-2014]')).toBe(3);
});

it('rounds the reading time up to whole minutes', () => {
  const article = { ...WHAT_RSD_IS, summary: 'A.[^woo-2014]', body: 'word '.repeat(361) };

  expect(formatArticleDetails(article)).toBe('3 min · 1 source');
});

it.each([
  { readIds: [], hasPlusAccess: false, expectedId: 'what-rsd-is' },
  { readIds: ['what-rsd-is'], hasPlusAccess: false, expectedId: 'slow-breathing' },
  { readIds: FREE_IDS, hasPlusAccess: true, expectedId: 'worries' },
])('suggests $expectedId after $readIds', ({ readIds, hasPlusAccess, expectedId }) => {
  expect(findNextArticle(readIds, hasPlusAccess)?.id).toBe(expectedId);
});

it('suggests no Plus article without access', () => {
  expect(findNextArticle(FREE_IDS, false)).toBeNull();
});
