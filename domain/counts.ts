import type { LabeledCount } from '@/types/pattern';
import { formatNumber, quoteText } from '@/utils/text';

export function sumCounts(counts: { count: number }[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}

export function getMaxCount(counts: { count: number }[]): number {
  return Math.max(0, ...counts.map(({ count }) => count));
}

/** Removes zero counts and sorts the rest in descending order. */
export function rankCounts(counts: LabeledCount[]): LabeledCount[] {
  return counts
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Returns the item with the highest count, or null on a tie or when every count is zero. */
export function findUniqueMaximum(counts: LabeledCount[]): LabeledCount | null {
  const [first, second] = rankCounts(counts);
  return first === undefined || first.count === second?.count ? null : first;
}

/** Returns, for example, "7 of 18". */
export function formatShare({ count }: LabeledCount, counts: { count: number }[]): string {
  return `${formatNumber(count)} of ${formatNumber(sumCounts(counts))}`;
}

export function describeFingerprint(counts: LabeledCount[]): string {
  const maximum = findUniqueMaximum(counts);
  return maximum === null
    ? 'No single trigger stands out so far.'
    : `${quoteText(maximum.label)} comes up most: ${formatShare(maximum, counts)}.`;
}
