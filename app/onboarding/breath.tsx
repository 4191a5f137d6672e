import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BreathGuide } from '@/components/exercise/BreathGuide';
import { ExerciseClosing } from '@/components/exercise/ExerciseClosing';
import { ExerciseScreen } from '@/components/exercise/ExerciseScreen';
import { Button } from '@/components/ui/Button';
import { DEFAULT_PACE, getBreathDurationMs } from '@/domain/breath';
import { useExerciseControls } from '@/hooks/useExerciseControls';
import { useStepTimer } from '@/hooks/useStepTimer';
import { goBack } from '@/utils/navigation';

export default function TrialBreathScreen(): ReactElement {
  const controls = useExerciseControls();
  const [isFinished, setIsFinished] = useState(false);
  const timer = useStepTimer({
    stepKey: 'breath',
    durationMs: getBreathDurationMs(DEFAULT_PACE),
    isRunning: controls.isRunning && !isFinished,
    onTimeout: () => setIsFinished(true),
  });

  return (
    <ExerciseScreen
      controls={controls}
      cornerAction="crisis"
      onClose={goBack}
      footer={
        <Button
          label={isFinished ? 'Continue' : 'Skip'}
          variant={isFinished ? 'primary' : 'secondary'}
          onPress={() => router.replace('/onboarding/question/triggers')}
        />
      }
    >
      {isFinished ? (
        <ExerciseClosing
          title="That’s one breath"
          message="SOS has four of these, and a few other small steps. It’s always free, and always one tap away."
        />
      ) : (
        <BreathGuide pace={DEFAULT_PACE} breathCount={1} timer={timer} />
      )}
    </ExerciseScreen>
  );
}
