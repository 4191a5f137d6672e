import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/ui/PlusOffer';

export function SlipOffer(): ReactElement {
  return (
    <PlusOffer
      title="Write your own slips"
      message="Writing slips is part of Plus. Any you already have stay yours."
    />
  );
}
