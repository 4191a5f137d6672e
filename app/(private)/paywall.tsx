import type { ReactElement } from 'react';

import { PaywallConfirmation } from '@/components/subscription/PaywallConfirmation';
import { PaywallOffer } from '@/components/subscription/PaywallOffer';
import { useBillingOutcome } from '@/hooks/useBillingOutcome';
import { useSubscription } from '@/hooks/useSubscription';

export default function PaywallScreen(): ReactElement {
  const { hasPlus } = useSubscription();
  const outcome = useBillingOutcome();

  // A subscriber is offered nothing, because Play would sell the second plan beside the first.
  return hasPlus ? (
    <PaywallConfirmation isRestored={outcome === 'restored'} />
  ) : (
    <PaywallOffer outcome={outcome} />
  );
}
