import type { ResilienceInputs, ResilienceTermName } from '@/types/pattern';

import { computeFearAccuracyPercent } from './fearAccuracy';

/** The number of local dates, today included, that resilience and the mood line cover. */
export const RECENT_DAY_COUNT = 30;

const TERM_WEIGHTS = [
  { name: 'intensityDrop', maxPoints: 40 },
  { name: 'fearOutcomes', maxPoints: 30 },
  { name: 'checkIns', maxPoints: 30 },
] as const;
const FULL_CHECK_IN_COUNT = 20;
const ESTIMATED_RATIO = 0.5;
// Floating-point error can leave a sum such as 41.5 just below the half.
const ROUNDING_TOLERANCE = 1e-9;

export interface ResilienceTerm {
  name: ResilienceTermName;
  /** The term's increment of the rounded running total, so that the terms add up to the score. */
  points: number;
  maxPoints: number;
  /** True when the term has no data and counts as half of maxPoints. */
  isEstimated: boolean;
}

interface Resilience {
  /** The exact sum, rounded once: an integer from 0 to 100. */
  score: number;
  terms: ResilienceTerm[];
}

/** Each ratio is from 0 to 1, or null when its term has no data. */
function computeTermRatios({
  meanDropRatio,
  outcomeCounts,
  checkInCount,
}: ResilienceInputs): Record<ResilienceTermName, number | null> {
  const fearPercent = computeFearAccuracyPercent(outcomeCounts);
  return {
    intensityDrop: meanDropRatio,
    fearOutcomes: fearPercent === null ? null : 1 - fearPercent / 100,
    checkIns: Math.min(checkInCount / FULL_CHECK_IN_COUNT, 1),
  };
}

export function computeResilience(inputs: ResilienceInputs): Resilience {
  const ratios = computeTermRatios(inputs);
  const terms: ResilienceTerm[] = [];
  let exactTotal = 0;
  let score = 0;
  for (const { name, maxPoints } of TERM_WEIGHTS) {
    const previousScore = score;
    exactTotal += maxPoints * (ratios[name] ?? ESTIMATED_RATIO);
    score = Math.round(exactTotal + ROUNDING_TOLERANCE);
    terms.push({
      name,
      maxPoints,
      points: score - previousScore,
      isEstimated: ratios[name] === null,
    });
  }
  return { score, terms };
}
