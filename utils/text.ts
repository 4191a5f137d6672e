/** Counts Unicode code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Ignores surrounding whitespace, which is never stored. */
export function isWithinLimit(text: string, maxLength: number): boolean {
  return countCharacters(text.trim()) <= maxLength;
}

export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : trimmedText;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns, for example, "1 entry" or "1,200 entries". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function quoteText(text: string): string {
  return `“${text}”`;
}
