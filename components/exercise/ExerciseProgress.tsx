import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useElapsedMs } from '@/hooks/useElapsedMs';
import type { StepTimer } from '@/hooks/useStepTimer';
import { useTheme } from '@/hooks/useTheme';

interface ExerciseProgressProps {
  stepIndex: number;
  stepCount: number;
  /** The completed ratio of the current step. */
  stepProgress?: number;
}

export function ExerciseProgress({
  stepIndex,
  stepCount,
  stepProgress = 1,
}: ExerciseProgressProps): ReactElement {
  const theme = useTheme();
  return (
    <ProgressBar
      label={`Step ${stepIndex + 1} of ${stepCount}`}
      value={stepIndex + stepProgress}
      segmentCount={stepCount}
      color={theme.sos}
      height={5}
    />
  );
}

interface TimedProgressProps extends Omit<ExerciseProgressProps, 'stepProgress'> {
  timer: StepTimer;
  getStepProgress: (elapsedMs: number) => number;
}

/** Follows timer without rendering the rest of the screen. Key it by the timer's stepKey. */
export function TimedProgress({
  timer,
  getStepProgress,
  ...stepProps
}: TimedProgressProps): ReactElement {
  const elapsedMs = useElapsedMs(timer);
  return <ExerciseProgress {...stepProps} stepProgress={Math.min(getStepProgress(elapsedMs), 1)} />;
}
