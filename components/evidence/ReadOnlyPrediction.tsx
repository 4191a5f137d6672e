import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/subscription/PlusOffer';
import { Header } from '@/components/ui/Header';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Screen } from '@/components/ui/Screen';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import type { Evidence } from '@/types/evidence';
import { goBack } from '@/utils/navigation';
import { quoteText } from '@/utils/text';

import { DeletePredictionButton } from './DeletePredictionButton';

interface ReadOnlyPredictionProps {
  evidence: Evidence;
}

/** For a prediction that was restored from a file by a user who has never subscribed. */
export function ReadOnlyPrediction({ evidence }: ReadOnlyPredictionProps): ReactElement {
  const { id, prediction, outcome, outcomeNote } = evidence;
  return (
    <Screen header={<Header title="Prediction" />}>
      <QuoteCard caption="I feared" text={quoteText(prediction)} tint="purple" />
      {outcome === null ? null : (
        <QuoteCard
          caption="What actually happened"
          text={`${OUTCOME_CONTENT[outcome].label}. ${outcomeNote ?? ''}`}
          tint={OUTCOME_CONTENT[outcome].tint}
          isFilled={false}
        />
      )}
      <PlusOffer name="predictionEditing" />
      <DeletePredictionButton evidenceId={id} onDeleted={goBack} />
    </Screen>
  );
}
