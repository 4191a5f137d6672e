import { useState, type ReactElement } from 'react';

import { ClosingScreen } from '@/components/exercise/ClosingScreen';
import { ExerciseProgress } from '@/components/exercise/ExerciseProgress';
import { TimedStepScreen } from '@/components/exercise/TimedStepScreen';
import { UntimedStepScreen } from '@/components/exercise/UntimedStepScreen';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { getDefusionClosing } from '@/content/defusion';
import { REPETITION_DURATION_MS } from '@/domain/defusion';
import { useAnswerGuard } from '@/hooks/useAnswerGuard';
import { useHaptics } from '@/hooks/useHaptics';
import type { DefusionAnswers, DefusionStage } from '@/types/defusion';

import { DefusionFooter } from './DefusionFooter';
import { DefusionStageContent } from './DefusionStageContent';
import { RepetitionStep } from './RepetitionStep';

const STEP_COUNT = 5;
const STEP_INDEXES = {
  thought: 0,
  distance: 1,
  word: 2,
  method: 3,
  repetition: 3,
  reframe: 3,
  rating: 4,
};
const EMPTY_ANSWERS: DefusionAnswers = { thought: '', word: '', reframe: '', believability: null };

export function DefusionFlow(): ReactElement {
  const playHaptic = useHaptics();
  const [stage, setStage] = useState<DefusionStage>('thought');
  const [answers, setAnswers] = useState(EMPTY_ANSWERS);
  const canAnswer = useAnswerGuard(stage);

  function handleChange(changes: Partial<DefusionAnswers>): void {
    setAnswers((previousAnswers) => ({ ...previousAnswers, ...changes }));
  }

  function handleOpenStage(nextStage: DefusionStage, changes: Partial<DefusionAnswers> = {}): void {
    if (canAnswer()) {
      playHaptic('step');
      handleChange(changes);
      setStage(nextStage);
    }
  }

  if (stage === 'closing') {
    return (
      <ClosingScreen
        {...getDefusionClosing(answers.believability)}
        onRestart={() => handleOpenStage('thought', EMPTY_ANSWERS)}
      >
        {answers.reframe === '' ? null : (
          <QuoteCard
            caption="To take with you"
            text={answers.reframe.trim()}
            tint="green"
            isFilled={false}
          />
        )}
      </ClosingScreen>
    );
  }
  if (stage === 'repetition') {
    return (
      <TimedStepScreen
        stepIndex={STEP_INDEXES[stage]}
        stepCount={STEP_COUNT}
        durationMs={REPETITION_DURATION_MS}
        nextLabel="Next"
        onNext={() => handleOpenStage('rating')}
        renderContent={(timer) => <RepetitionStep word={answers.word.trim()} timer={timer} />}
      />
    );
  }
  return (
    <UntimedStepScreen
      contentKey={stage}
      progress={<ExerciseProgress stepIndex={STEP_INDEXES[stage]} stepCount={STEP_COUNT} />}
      footer={<DefusionFooter stage={stage} answers={answers} onOpenStage={handleOpenStage} />}
    >
      <DefusionStageContent
        stage={stage}
        answers={answers}
        onChange={handleChange}
        onOpenStage={handleOpenStage}
      />
    </UntimedStepScreen>
  );
}
