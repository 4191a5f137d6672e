import { MINUTE_MS } from '@/constants/time';
import type { BreathingSettings, PaceId } from '@/types/breathing';

import { DEFAULT_PACE, getBreathDurationMs, type BreathPace } from './breath';

// Breath holds can cause dizziness, so a pace with a hold ignores sessionMinutes.
const BREATH_COUNT_WITH_HOLD = 4;

const PACES: Record<PaceId, BreathPace> = {
  '4-4': { inhaleMs: 4000, holdMs: 0, exhaleMs: 4000 },
  '4-6': DEFAULT_PACE,
  '4-7-8': { inhaleMs: 4000, holdMs: 7000, exhaleMs: 8000 },
};

export interface BreathingSession {
  pace: BreathPace;
  breathCount: number;
  durationMs: number;
}

export function hasBreathHold(paceId: PaceId): boolean {
  return PACES[paceId].holdMs > 0;
}

/** Rounds sessionMinutes up to whole breaths, so that a session ends after an exhale. */
export function buildBreathingSession({
  paceId,
  sessionMinutes,
}: BreathingSettings): BreathingSession {
  const pace = PACES[paceId];
  const breathDurationMs = getBreathDurationMs(pace);
  const breathCount = hasBreathHold(paceId)
    ? BREATH_COUNT_WITH_HOLD
    : Math.ceil((sessionMinutes * MINUTE_MS) / breathDurationMs);
  return { pace, breathCount, durationMs: breathCount * breathDurationMs };
}
