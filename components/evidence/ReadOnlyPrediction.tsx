import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { PlusOffer } from '@/components/ui/PlusOffer';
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
      <PlusOffer
        title="Edit your predictions"
        message="You can always read, answer and delete the ones you have."
      />
      <DeletePredictionButton evidenceId={id} onDeleted={goBack} />
    </Screen>
  );
}
