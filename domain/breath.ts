export interface BreathPace {
  inhaleMs: number;
  holdMs: number;
  exhaleMs: number;
}

export type BreathPhase = 'inhale' | 'hold' | 'exhale';

export interface BreathState {
  breathIndex: number;
  phase: BreathPhase;
  phaseRemainingMs: number;
  /** The height on the wave: 0 after an exhale, 1 after an inhale. */
  level: number;
}

export const DEFAULT_PACE: BreathPace = { inhaleMs: 4000, holdMs: 0, exhaleMs: 6000 };

export function getBreathDurationMs({ inhaleMs, holdMs, exhaleMs }: BreathPace): number {
  'worklet';
  return inhaleMs + holdMs + exhaleMs;
}

function easeSine(ratio: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * ratio)) / 2;
}

export function getBreathState(pace: BreathPace, elapsedMs: number): BreathState {
  'worklet';
  const durationMs = getBreathDurationMs(pace);
  const breathIndex = Math.floor(elapsedMs / durationMs);
  const offsetMs = elapsedMs - breathIndex * durationMs;
  const exhaleStartMs = pace.inhaleMs + pace.holdMs;
  if (offsetMs < pace.inhaleMs) {
    const level = easeSine(offsetMs / pace.inhaleMs);
    return { breathIndex, phase: 'inhale', phaseRemainingMs: pace.inhaleMs - offsetMs, level };
  }
  if (offsetMs < exhaleStartMs) {
    return { breathIndex, phase: 'hold', phaseRemainingMs: exhaleStartMs - offsetMs, level: 1 };
  }
  const phaseRemainingMs = durationMs - offsetMs;
  const level = easeSine(phaseRemainingMs / pace.exhaleMs);
  return { breathIndex, phase: 'exhale', phaseRemainingMs, level };
}
