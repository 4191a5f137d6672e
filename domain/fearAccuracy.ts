import type { OutcomeCounts } from '@/types/evidence';

const PARTLY_WEIGHT = 0.5;

export function countAnswers({ happened, partly, didnt }: OutcomeCounts): number {
  return happened + partly + didnt;
}

/** Returns an unrounded percentage from 0 to 100, or null when no prediction has an outcome. */
export function computeFearAccuracyPercent(outcomeCounts: OutcomeCounts): number | null {
  const answerCount = countAnswers(outcomeCounts);
  if (answerCount === 0) {
    return null;
  }
  // Dividing last keeps an exact half, such as 14.5, from rounding down.
  return (100 * (outcomeCounts.happened + PARTLY_WEIGHT * outcomeCounts.partly)) / answerCount;
}
