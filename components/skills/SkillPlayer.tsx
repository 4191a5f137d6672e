import { useState, type ReactElement } from 'react';

import { BreathGuide } from '@/components/exercise/BreathGuide';
import { GroundingGuide } from '@/components/exercise/GroundingGuide';
import { TimedStepScreen } from '@/components/exercise/TimedStepScreen';
import { Button } from '@/components/ui/Button';
import { DEFAULT_PACE } from '@/domain/breath';
import { getStepDurationMs } from '@/domain/skills';
import { useAutoAdvance } from '@/hooks/useAutoAdvance';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import type { StepTimer } from '@/hooks/useStepTimer';
import type { SkillStep } from '@/types/skill';
import { getItemAt } from '@/utils/arrays';

import { PromptGuide } from './PromptGuide';

interface SkillPlayerProps {
  steps: SkillStep[];
  onFinish: () => void;
}

export function SkillPlayer({ steps, onFinish }: SkillPlayerProps): ReactElement {
  const { screenReader } = useServices();
  const isAutoAdvanceEnabled = useAutoAdvance();
  const playHaptic = useHaptics();
  const [stepIndex, setStepIndex] = useState(0);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const step = getItemAt(steps, stepIndex);

  function openStep(nextStepIndex: number): void {
    playHaptic('step');
    if (nextStepIndex < steps.length) {
      setHasTimedOut(false);
      setStepIndex(nextStepIndex);
    } else {
      onFinish();
    }
  }

  function handleTimeout(): void {
    if (isAutoAdvanceEnabled) {
      openStep(stepIndex + 1);
    } else {
      // Cold and exercise must end on time, also for a user who cannot see the countdown.
      playHaptic('step');
      screenReader.announce('That’s long enough. Move on when you’re ready.');
      setHasTimedOut(true);
    }
  }

  function handleSelectSense(senseIndex: number): void {
    openStep(steps.findIndex((other) => other.kind === 'sense' && other.senseIndex === senseIndex));
  }

  function renderGuide(timer: StepTimer): ReactElement {
    switch (step.kind) {
      case 'prompt':
        return <PromptGuide step={step} timer={timer} />;
      case 'breathing':
        return <BreathGuide pace={DEFAULT_PACE} breathCount={step.breathCount} timer={timer} />;
      case 'sense':
        return <GroundingGuide senseIndex={step.senseIndex} onSelectSense={handleSelectSense} />;
    }
  }

  return (
    <TimedStepScreen
      stepIndex={stepIndex}
      stepCount={steps.length}
      durationMs={hasTimedOut ? null : getStepDurationMs(step)}
      nextLabel={stepIndex === steps.length - 1 ? 'Finish' : 'Next'}
      onNext={() => openStep(stepIndex + 1)}
      onTimeout={handleTimeout}
      renderContent={(timer) => (
        <>
          {renderGuide(timer)}
          {stepIndex > 0 && step.kind !== 'sense' ? (
            <Button
              label="Previous step"
              variant="text"
              isCompact
              onPress={() => openStep(stepIndex - 1)}
            />
          ) : null}
        </>
      )}
    />
  );
}
