import { isSubscribed } from '@/domain/access';
import {
  listSubscriptionDetails,
  summarizeSubscription,
  type SubscriptionDetail,
  type SubscriptionSummary,
} from '@/domain/subscriptionSummary';
import type { CachedEntitlement } from '@/types/billing';

import { useAppStore } from './useAppStore';

interface Subscription extends SubscriptionSummary {
  entitlement: CachedEntitlement | null;
  details: SubscriptionDetail[];
  hasPlus: boolean;
  /** True until the cache or the first store query has given a result. */
  isLoading: boolean;
}

export function useSubscription(): Subscription {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const hasCheckedStore = useAppStore('entitlement', (state) => state.hasCheckedStore);
  const now = useAppStore('runtime', (state) => state.now);
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);

  return {
    ...summarizeSubscription(entitlement, now),
    entitlement,
    details: entitlement === null ? [] : listSubscriptionDetails(entitlement, now, uses24HourClock),
    hasPlus: isSubscribed(entitlement, now),
    isLoading: entitlement === null && !hasCheckedStore,
  };
}
