import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { createStopwatch } from '@/domain/stopwatch';

import { useServices } from './useServices';

interface StepTimerOptions {
  /** A change resets the elapsed time to zero. */
  stepKey: string | number;
  /** Null disables the timeout. */
  durationMs: number | null;
  isRunning: boolean;
  onTimeout: () => void;
}

export interface StepTimer {
  isRunning: boolean;
  /** Returns the running time of the current step. Keeps its identity between renders. */
  getElapsedMs: () => number;
}

/** Times one step of an exercise without rendering. */
export function useStepTimer({
  stepKey,
  durationMs,
  isRunning,
  onTimeout,
}: StepTimerOptions): StepTimer {
  const { clock } = useServices();
  const [stopwatch] = useState(() => createStopwatch(clock.getMonotonicMs));
  const handleTimeout = useEffectEvent(onTimeout);

  // Layout effects, so that the stopwatch is current before a child's effect reads it.
  useLayoutEffect(() => stopwatch.reset(), [stepKey, stopwatch]);
  useLayoutEffect(() => {
    if (isRunning) {
      stopwatch.start();
    }
    return stopwatch.stop;
  }, [isRunning, stopwatch]);

  useEffect(() => {
    if (!isRunning || durationMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), durationMs - stopwatch.getElapsedMs());
    return () => clearTimeout(timeoutId);
  }, [durationMs, isRunning, stepKey, stopwatch]);

  return { isRunning, getElapsedMs: stopwatch.getElapsedMs };
}
