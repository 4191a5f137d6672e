import type { ResilienceInputs, ResilienceTermName } from '@/types/pattern';

import { computeFearAccuracyPercent } from './fearAccuracy';

/** The number of local dates, today included, that resilience and the mood line cover. */
export const RECENT_DAY_COUNT = 30;

const FULL_CHECK_IN_COUNT = 20;
const ESTIMATED_RATIO = 0.5;
// Floating-point error can leave a sum such as 41.5 just below the half.
const ROUNDING_TOLERANCE = 1e-9;

export interface ResilienceTerm {
  name: ResilienceTermName;
  /** Unrounded. */
  points: number;
  maxPoints: number;
  /** True when the term has no data and counts as half of maxPoints. */
  isEstimated: boolean;
}

interface Resilience {
  /** An integer from 0 to 100. */
  score: number;
  terms: ResilienceTerm[];
}

function buildTerm(
  name: ResilienceTermName,
  maxPoints: number,
  ratio: number | null,
): ResilienceTerm {
  const points = maxPoints * (ratio ?? ESTIMATED_RATIO);
  return { name, points, maxPoints, isEstimated: ratio === null };
}

export function computeResilience({
  meanDropRatio,
  outcomeCounts,
  checkInCount,
}: ResilienceInputs): Resilience {
  const fearPercent = computeFearAccuracyPercent(outcomeCounts);
  const terms = [
    buildTerm('intensityDrop', 40, meanDropRatio),
    buildTerm('fearOutcomes', 30, fearPercent === null ? null : (100 - fearPercent) / 100),
    buildTerm('checkIns', 30, Math.min(checkInCount / FULL_CHECK_IN_COUNT, 1)),
  ];
  const totalPoints = terms.reduce((sum, { points }) => sum + points, 0);
  return { score: Math.round(totalPoints + ROUNDING_TOLERANCE), terms };
}
