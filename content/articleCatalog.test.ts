import { parseMarkdown } from '@/domain/articleMarkdown';
import { countWords, listCitations, MARKER_PATTERN } from '@/domain/articles';

import { ARTICLES } from './articleCatalog';
import { SOURCES } from './sources';

function listSpans(markdown: string) {
  return parseMarkdown(markdown).flatMap((block) => {
    if (block.type === 'list') {
      return block.items.flat();
    }
    return block.type === 'paragraph' ? block.spans : [];
  });
}

it('bundles twelve articles with distinct ids', () => {
  expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(12);
});

it('keeps three articles free', () => {
  const freeTitles = ARTICLES.filter(({ isFree }) => isFree).map(({ title }) => title);

  expect(freeTitles).toEqual([
    'What RSD is, and what it isn’t',
    'Why slow breathing helps',
    'When to get more help',
  ]);
});

it('cites every source in an article', () => {
  const citedIds = ARTICLES.flatMap(listCitations).map(({ id }) => id);

  expect(SOURCES.filter(({ id }) => !citedIds.includes(id))).toEqual([]);
});

it('gives every source a distinct id', () => {
  const ids = SOURCES.map(({ id }) => id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

it('gives every source an https address', () => {
  expect(SOURCES.filter(({ url }) => new URL(url).protocol !== 'https:')).toEqual([]);
});

it('states the limits of every source', () => {
  expect(SOURCES.filter(({ limits }) => limits.trim() === '')).toEqual([]);
});

describe.each(ARTICLES)('$id', (article) => {
  const markdown = `${article.summary}\n\n${article.body}`;
  const markers = listSpans(markdown).filter((span) => span.type === 'marker');

  it('has 300 to 500 words', () => {
    const wordCount = countWords(markdown);

    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  it('has a citation for each marker', () => {
    const citationIds = listCitations(article).map(({ id }) => id);

    expect(markers.filter(({ sourceId }) => !citationIds.includes(sourceId))).toEqual([]);
  });

  it('has a marker for each citation', () => {
    const markerIds = markers.map(({ sourceId }) => sourceId);

    expect(listCitations(article).filter(({ id }) => !markerIds.includes(id))).toEqual([]);
  });

  it('renders no marker as literal text', () => {
    expect(JSON.stringify(parseMarkdown(markdown))).not.toContain('^');
  });

  it('cites a source in its summary', () => {
    expect(article.summary).toMatch(MARKER_PATTERN);
  });

  it('has no adjacent markers, whose targets would overlap', () => {
    expect(markdown).not.toMatch(/\]\s*\[\^/);
  });
});
