import type { ReactElement } from 'react';

import { RatingGrid } from '@/components/exercise/RatingGrid';
import { StepHeading } from '@/components/exercise/StepHeading';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SELF_HARM_NOTE } from '@/content/defusion';
import type { DefusionAnswers, DefusionInputStage, DefusionStage } from '@/types/defusion';
import { quoteText } from '@/utils/text';

import { DefusionField } from './DefusionField';
import { DistanceStep } from './DistanceStep';
import { MethodStep } from './MethodStep';
import { ReframeStep } from './ReframeStep';
import { WordStep } from './WordStep';

interface DefusionStageContentProps {
  stage: DefusionInputStage;
  answers: DefusionAnswers;
  onChange: (changes: Partial<DefusionAnswers>) => void;
  onOpenStage: (stage: DefusionStage, changes?: Partial<DefusionAnswers>) => void;
}

export function DefusionStageContent({
  stage,
  answers,
  onChange,
  onOpenStage,
}: DefusionStageContentProps): ReactElement {
  const trimmedThought = answers.thought.trim();
  const trimmedWord = answers.word.trim();

  switch (stage) {
    case 'thought':
      return (
        <>
          <StepHeading
            title="What’s the thought?"
            subtitle="Write it the way your mind says it. Nothing here is saved."
          />
          <DefusionField
            label="The thought"
            placeholder="One sentence is enough."
            value={answers.thought}
            onChangeText={(thought) => onChange({ thought })}
            multiline
          />
          <Notice message={SELF_HARM_NOTE} icon="call-outline" tint="green" />
        </>
      );
    case 'distance':
      return (
        <>
          <DistanceStep thought={trimmedThought} />
          <Button
            label="Edit the thought"
            variant="link"
            isCompact
            onPress={() => onOpenStage('thought')}
          />
        </>
      );
    case 'word':
      return (
        <WordStep
          thought={trimmedThought}
          word={answers.word}
          onChange={(word) => onChange({ word })}
        />
      );
    case 'method':
      return <MethodStep word={trimmedWord} onSelect={onOpenStage} />;
    case 'reframe':
      return (
        <ReframeStep
          word={trimmedWord}
          reframe={answers.reframe}
          onChange={(reframe) => onChange({ reframe })}
        />
      );
    case 'rating':
      return (
        <>
          <StepHeading
            title="How believable is it right now?"
            subtitle={quoteText(trimmedThought)}
          />
          <RatingGrid
            caption="0 is not at all. 10 is completely."
            onSelect={(believability) => onOpenStage('closing', { believability })}
          />
        </>
      );
  }
}
