import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/ui/PlusOffer';

export function PredictionOffer(): ReactElement {
  return (
    <PlusOffer
      title="Add your own predictions"
      message="Write down any worry and pick a day to check it. Fears from SOS and Quick Log are always free."
    />
  );
}
