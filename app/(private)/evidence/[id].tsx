import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PredictionForm } from '@/components/evidence/PredictionForm';
import { ReadOnlyPrediction } from '@/components/evidence/ReadOnlyPrediction';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';

export default function PredictionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findPrediction = useAppStore('evidence', (state) => state.findPrediction);
  const canEdit = useAccess('editCollectionItem');

  return (
    <RecordLoader
      title="Prediction"
      id={id}
      findRecord={findPrediction}
      icon="evidence"
      missingTitle="This prediction isn’t here"
    >
      {(evidence) =>
        canEdit ? (
          <PredictionForm evidence={evidence} />
        ) : (
          <ReadOnlyPrediction evidence={evidence} />
        )
      }
    </RecordLoader>
  );
}
