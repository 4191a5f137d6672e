import type { ReactElement, ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { useExerciseControls } from '@/hooks/useExerciseControls';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useStepTimer, type StepTimer } from '@/hooks/useStepTimer';
import { goBack } from '@/utils/navigation';

import { CrisisLineButton } from './CrisisLineButton';
import { TimedProgress } from './ExerciseProgress';
import { ExerciseScreen } from './ExerciseScreen';
import { StepButton } from './StepButton';
import { StepTransition } from './StepTransition';

interface TimedStepScreenProps {
  /** A change restarts the timer. */
  stepIndex: number;
  stepCount: number;
  /** Null waits for onNext. */
  durationMs: number | null;
  nextLabel: string;
  onNext: () => void;
  /** Defaults to onNext. */
  onTimeout?: () => void;
  renderContent: (timer: StepTimer) => ReactNode;
}

/** A running step of an exercise, with Close, Pause, Crisis line and a way forward. */
export function TimedStepScreen({
  stepIndex,
  stepCount,
  durationMs,
  nextLabel,
  onNext,
  onTimeout = onNext,
  renderContent,
}: TimedStepScreenProps): ReactElement {
  const controls = useExerciseControls();
  const timer = useStepTimer({
    stepKey: stepIndex,
    durationMs,
    isRunning: controls.isRunning,
    onTimeout,
  });
  useKeepAwake(!controls.isPaused);

  function handleNext(): void {
    controls.setIsPaused(false);
    onNext();
  }

  return (
    <ExerciseScreen
      controls={controls}
      cornerAction="pause"
      onClose={goBack}
      contentKey={stepIndex}
      progress={
        <TimedProgress
          key={stepIndex}
          timer={timer}
          stepIndex={stepIndex}
          stepCount={stepCount}
          getStepProgress={(elapsedMs) => (durationMs === null ? 1 : elapsedMs / durationMs)}
        />
      }
      footer={
        <ButtonRow>
          <CrisisLineButton controls={controls} />
          <StepButton
            stepKey={stepIndex}
            label={nextLabel}
            variant="secondary"
            trailingIcon="chevron-forward"
            onPress={handleNext}
          />
        </ButtonRow>
      }
    >
      <StepTransition>{renderContent(timer)}</StepTransition>
    </ExerciseScreen>
  );
}
