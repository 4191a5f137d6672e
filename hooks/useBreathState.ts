import { useEffect, useState } from 'react';

import { getBreathState, type BreathPace, type BreathState } from '@/domain/breath';

import type { StepTimer } from './useStepTimer';

/** Returns the state at the start of the current phase, and renders once per phase. */
export function useBreathState(
  pace: BreathPace,
  { isRunning, getElapsedMs }: StepTimer,
): BreathState {
  const [breathState, setBreathState] = useState(() => getBreathState(pace, 0));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setBreathState(getBreathState(pace, getElapsedMs())),
      getBreathState(pace, getElapsedMs()).phaseRemainingMs,
    );
    return () => clearTimeout(timeoutId);
  }, [breathState, getElapsedMs, isRunning, pace]);

  return breathState;
}
