import { useState, type ReactElement } from 'react';

import { CrisisLineButton } from '@/components/exercise/CrisisLineButton';
import { TimedProgress } from '@/components/exercise/ExerciseProgress';
import { ExerciseScreen } from '@/components/exercise/ExerciseScreen';
import { StepTransition } from '@/components/exercise/StepTransition';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { computeStepProgress, getSkipTargetIndex, SOS_STAGES, SOS_STEP_COUNT } from '@/domain/sos';
import { useAnswerGuard } from '@/hooks/useAnswerGuard';
import { useAppStore } from '@/hooks/useAppStore';
import { useAutoAdvance } from '@/hooks/useAutoAdvance';
import { useExerciseControls } from '@/hooks/useExerciseControls';
import { useHaptics } from '@/hooks/useHaptics';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useStepTimer } from '@/hooks/useStepTimer';
import type { SosAnswer } from '@/stores/sosStore';
import { getItemAt } from '@/utils/arrays';

import { SosStageContent } from './SosStageContent';

interface SosStepsProps {
  onFinish: () => void;
}

export function SosSteps({ onFinish }: SosStepsProps): ReactElement {
  const recordAnswer = useAppStore('sos', (state) => state.recordAnswer);
  const isAutoAdvanceEnabled = useAutoAdvance();
  const playHaptic = useHaptics();
  const controls = useExerciseControls();
  const [stageIndex, setStageIndex] = useState(0);
  const canAnswer = useAnswerGuard(stageIndex);
  const stage = getItemAt(SOS_STAGES, stageIndex);

  function openStage(nextStageIndex: number): void {
    playHaptic('step');
    if (nextStageIndex < SOS_STAGES.length) {
      controls.setIsPaused(false);
      setStageIndex(nextStageIndex);
    } else {
      onFinish();
    }
  }

  function handleAnswer(answer: SosAnswer): void {
    // The first question replaces no other, so it accepts an answer at once.
    if (stageIndex === 0 || canAnswer()) {
      recordAnswer(answer);
      openStage(stageIndex + 1);
    }
  }

  const timer = useStepTimer({
    stepKey: stageIndex,
    durationMs: isAutoAdvanceEnabled ? stage.durationMs : null,
    isRunning: controls.isRunning,
    onTimeout: () => openStage(stageIndex + 1),
  });
  useKeepAwake(stage.kind !== 'intensityAfter');

  const content = (
    <SosStageContent
      stageIndex={stageIndex}
      timer={timer}
      onAnswer={handleAnswer}
      onOpenStage={openStage}
    />
  );

  return (
    <ExerciseScreen
      controls={controls}
      cornerAction="pause"
      onClose={onFinish}
      contentKey={stage.kind}
      progress={
        <TimedProgress
          key={stageIndex}
          timer={timer}
          stepIndex={stage.stepIndex}
          stepCount={SOS_STEP_COUNT}
          getStepProgress={(elapsedMs) =>
            isAutoAdvanceEnabled ? computeStepProgress(stage, elapsedMs) : 1
          }
        />
      }
      footer={
        <ButtonRow>
          <CrisisLineButton controls={controls} />
          <Button
            label="Skip"
            variant="secondary"
            trailingIcon="chevron-forward"
            onPress={() => openStage(getSkipTargetIndex(stageIndex))}
          />
        </ButtonRow>
      }
    >
      {/* The first stage has no transition, so that it is readable in the first frame. */}
      {stageIndex === 0 ? content : <StepTransition>{content}</StepTransition>}
    </ExerciseScreen>
  );
}
