import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';

import type { StepTimer } from './useStepTimer';

/** Samples timer once a second. Call it in a small component that is keyed by the step. */
export function useElapsedMs({ isRunning, getElapsedMs }: StepTimer): number {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setElapsedMs(getElapsedMs()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [getElapsedMs, isRunning]);

  return elapsedMs;
}
