import type { ReactElement } from 'react';

import { BreathGuide } from '@/components/exercise/BreathGuide';
import { GroundingGuide } from '@/components/exercise/GroundingGuide';
import { RatingGrid } from '@/components/exercise/RatingGrid';
import { StepHeading } from '@/components/exercise/StepHeading';
import { Button } from '@/components/ui/Button';
import { DEFAULT_PACE } from '@/domain/breath';
import { FIRST_GROUNDING_STAGE_INDEX, SOS_BREATH_COUNT, SOS_STAGES } from '@/domain/sos';
import type { StepTimer } from '@/hooks/useStepTimer';
import type { SosAnswer } from '@/stores/sosStore';
import { getItemAt } from '@/utils/arrays';

import { CategoryStep } from './CategoryStep';
import { FactsStep } from './FactsStep';
import { HistoryStep } from './HistoryStep';

const SCALE_CAPTION = '0 is calm. 10 is the most it can be.';

interface SosStageContentProps {
  stageIndex: number;
  timer: StepTimer;
  onAnswer: (answer: SosAnswer) => void;
  onOpenStage: (stageIndex: number) => void;
}

export function SosStageContent({
  stageIndex,
  timer,
  onAnswer,
  onOpenStage,
}: SosStageContentProps): ReactElement {
  switch (getItemAt(SOS_STAGES, stageIndex).kind) {
    case 'category':
      return <CategoryStep onSelect={(category) => onAnswer({ category })} />;
    case 'intensityBefore':
      return (
        <>
          <StepHeading title="How strong is it?" subtitle="A rough guess is fine." />
          <RatingGrid
            caption={SCALE_CAPTION}
            onSelect={(intensityBefore) => onAnswer({ intensityBefore })}
          />
        </>
      );
    case 'breathing':
      return (
        <>
          <BreathGuide pace={DEFAULT_PACE} breathCount={SOS_BREATH_COUNT} timer={timer} />
          <Button
            label="Try grounding instead"
            variant="link"
            isCompact
            onPress={() => onOpenStage(FIRST_GROUNDING_STAGE_INDEX)}
          />
        </>
      );
    case 'grounding':
      return (
        <GroundingGuide
          senseIndex={stageIndex - FIRST_GROUNDING_STAGE_INDEX}
          onSelectSense={(senseIndex) => onOpenStage(FIRST_GROUNDING_STAGE_INDEX + senseIndex)}
        />
      );
    case 'facts':
      return <FactsStep />;
    case 'history':
      return <HistoryStep />;
    case 'intensityAfter':
      return (
        <>
          <StepHeading title="How strong is it now?" subtitle="Any answer is fine." />
          <RatingGrid
            caption={SCALE_CAPTION}
            onSelect={(intensityAfter) => onAnswer({ intensityAfter })}
          />
        </>
      );
  }
}
