import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/ui/PlusOffer';

export function ReceiptOffer(): ReactElement {
  return (
    <PlusOffer
      title="Save compliments and wins"
      message="Adding Receipts is part of Plus. Any you already have stay yours."
    />
  );
}
