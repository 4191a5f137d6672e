import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/ui/PlusOffer';

export function PlanOffer(): ReactElement {
  return (
    <PlusOffer
      title="Put plans in your own words"
      message="Writing, editing and duplicating plans are part of Plus. Reading them, here and in SOS, is always free."
    />
  );
}
