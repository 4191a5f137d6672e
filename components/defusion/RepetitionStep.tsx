import { useEffect, useState, type ReactElement } from 'react';

import { Countdown } from '@/components/exercise/Countdown';
import { StepHeading } from '@/components/exercise/StepHeading';
import { PULSE_INTERVAL_MS, REPETITION_DURATION_MS } from '@/domain/defusion';
import { useHaptics } from '@/hooks/useHaptics';
import type { StepTimer } from '@/hooks/useStepTimer';

import { FadingWord } from './FadingWord';

interface RepetitionStepProps {
  word: string;
  timer: StepTimer;
}

/** Derives each pulse from the elapsed time, so that it stays in phase with FadingWord. */
function usePulseHaptics({ isRunning, getElapsedMs }: StepTimer): void {
  const playHaptic = useHaptics();
  const [pulseCount, setPulseCount] = useState(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const delayMs = (pulseCount + 1) * PULSE_INTERVAL_MS - getElapsedMs();
    const timeoutId = setTimeout(() => {
      playHaptic('selection');
      setPulseCount(pulseCount + 1);
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [getElapsedMs, isRunning, playHaptic, pulseCount]);
}

export function RepetitionStep({ word, timer }: RepetitionStepProps): ReactElement {
  usePulseHaptics(timer);
  return (
    <>
      <StepHeading title="Say it on each pulse" subtitle="Out loud if you can. A whisper counts." />
      <FadingWord word={word} timer={timer} />
      <Countdown timer={timer} durationMs={REPETITION_DURATION_MS} />
    </>
  );
}
