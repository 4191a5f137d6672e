import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { SubscriptionPhase } from '@/domain/subscriptionSummary';
import { useAppStore } from '@/hooks/useAppStore';
import { useSubscription } from '@/hooks/useSubscription';

import { TrialNotificationOffer } from './TrialNotificationOffer';

const PHASE_NOTICES: Partial<Record<SubscriptionPhase, ReactElement>> = {
  trial: <TrialNotificationOffer />,
  unverified: (
    <Notice
      icon="cloud-offline-outline"
      tint="amber"
      message="If you’re subscribed, Plus returns as soon as we can check again. Your entries and the free tools are still here."
    />
  ),
  gracePeriod: (
    <Notice
      icon="card-outline"
      tint="amber"
      message="The store will try again. To keep Plus, update your payment method under Manage subscription."
    />
  ),
  ended: (
    <Notice
      icon="heart-outline"
      tint="green"
      message="Everything you wrote is still yours to read, export or delete. SOS and the other tools stay free."
    />
  ),
};

export function SubscriptionNotices(): ReactElement {
  const { entitlement, hasPlus, phase } = useSubscription();
  const hasPurchaseConflict = useAppStore('entitlement', (state) => state.hasPurchaseConflict);
  const source = hasPlus ? entitlement?.source : null;

  return (
    <>
      {PHASE_NOTICES[phase]}
      {source === 'store' && hasPurchaseConflict ? (
        <Notice
          icon="people-outline"
          tint="amber"
          message="This plan is linked to a different Leeward account. Plus still works on this phone. On a new one, tap Restore or sign in with the email you used first."
        />
      ) : null}
      {source === 'account' ? (
        <Notice
          icon="person-circle-outline"
          message="This plan comes from your Leeward account. To change or cancel it, use the store and store account you bought it with."
        />
      ) : null}
      {hasPlus && entitlement?.areDatesEstimated ? (
        <Notice message="Google Play has your exact dates, under Manage subscription." />
      ) : null}
    </>
  );
}
