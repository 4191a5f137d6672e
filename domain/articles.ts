import { ARTICLES } from '@/content/articleCatalog';
import { SOURCES } from '@/content/sources';
import type { Article, Citation, Source } from '@/types/article';
import { formatCount } from '@/utils/text';

const WORDS_PER_MINUTE = 180;

/** Matches a citation marker and captures its source id. */
export const MARKER_PATTERN = /\[\^([\w-]+)\]/;

export function findArticle(id: string): Article | null {
  return ARTICLES.find((article) => article.id === id) ?? null;
}

export function findSource(id: string): Source | null {
  return SOURCES.find((source) => source.id === id) ?? null;
}

/** Numbers the sources of an article in the order of their first markers. */
export function listCitations({ summary, body }: Pick<Article, 'summary' | 'body'>): Citation[] {
  const matches = `${summary}\n${body}`.matchAll(new RegExp(MARKER_PATTERN, 'g'));
  const sourceIds = new Set(Array.from(matches, ([, sourceId = '']) => sourceId));
  return Array.from(sourceIds, (sourceId, index) => {
    const source = findSource(sourceId);
    if (source === null) {
      throw new RangeError(`sourceId must be an id in SOURCES, got "${sourceId}"`);
    }
    return { ...source, marker: index + 1 };
  });
}

export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((word) => /\w/.test(word)).length;
}

/** Returns, for example, "2 min · 5 sources". */
export function formatArticleDetails(article: Article): string {
  const minuteCount = Math.ceil(countWords(article.body) / WORDS_PER_MINUTE);
  return `${minuteCount} min · ${formatCount(listCitations(article).length, 'source')}`;
}

/** Returns the first unread article that the user can open, or null when none remains. */
export function findNextArticle(readIds: string[], hasPlusAccess: boolean): Article | null {
  return (
    ARTICLES.find(({ id, isFree }) => (isFree || hasPlusAccess) && !readIds.includes(id)) ?? null
  );
}
