import { useState, type ReactElement } from 'react';

import { PredictionForm } from '@/components/evidence/PredictionForm';
import { PredictionOffer } from '@/components/evidence/PredictionOffer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { createEvidence } from '@/domain/followUp';
import { useAccess } from '@/hooks/useAccess';
import { useServices } from '@/hooks/useServices';

export default function NewPredictionScreen(): ReactElement {
  const { clock, generateId } = useServices();
  const canCreate = useAccess('createCollectionItem');
  const [evidence] = useState(() => createEvidence(generateId(), clock.getNow()));

  if (!canCreate) {
    return (
      <Screen header={<Header title="New prediction" />}>
        <PredictionOffer />
      </Screen>
    );
  }
  return <PredictionForm evidence={evidence} isNew />;
}
