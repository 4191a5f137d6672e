import { useState, type ReactElement } from 'react';

import { PredictionForm } from '@/components/evidence/PredictionForm';
import { PlusOfferScreen } from '@/components/subscription/PlusOffer';
import { Header } from '@/components/ui/Header';
import { createEvidence } from '@/domain/followUp';
import { useAccess } from '@/hooks/useAccess';
import { useServices } from '@/hooks/useServices';

export default function NewPredictionScreen(): ReactElement {
  const { clock, generateId } = useServices();
  const canCreate = useAccess('createCollectionItem');
  const [evidence] = useState(() => createEvidence(generateId(), clock.getNow()));

  if (!canCreate) {
    return <PlusOfferScreen name="predictions" header={<Header title="New prediction" />} />;
  }
  return <PredictionForm evidence={evidence} isNew />;
}
