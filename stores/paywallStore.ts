import { createStore, type StoreApi } from 'zustand';

import type { BillingPeriod } from '@/contract/entitlement';
import { isSubscribed } from '@/domain/access';
import type { BillingOutcome, BillingPlan } from '@/types/billing';
import type { Resource } from '@/types/resource';
import { applyTimeout } from '@/utils/timeout';

import { STORE_TIMEOUT_MS } from './entitlementStore';
import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'billing' | 'clock' | 'entitlementStore'>;

type BillingAction = 'purchase' | 'restore' | 'check';

export interface PaywallState {
  plans: Resource<BillingPlan[]>;
  pendingAction: BillingAction | null;
  /** The result of the latest action. */
  outcome: BillingOutcome | null;
  loadPlans: () => Promise<void>;
  purchasePlan: (period: BillingPeriod) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Like restorePurchases, without the store's credential prompt. */
  checkSubscription: () => Promise<void>;
  clearOutcome: () => void;
}

export function createPaywallStore({
  billing,
  clock,
  entitlementStore,
}: Dependencies): StoreApi<PaywallState> {
  const { checkStore, checkAccount } = entitlementStore.getState();

  function hasSubscription(): boolean {
    return isSubscribed(entitlementStore.getState().entitlement, clock.getNow());
  }

  async function runPurchase(period: BillingPeriod): Promise<BillingOutcome> {
    const result = await billing.purchase(period);
    if (result === 'pending' || result === 'cancelled') {
      return result;
    }
    await checkStore();
    void checkAccount();
    return result === 'alreadyOwned' ? 'restored' : 'purchased';
  }

  async function findSubscription(): Promise<BillingOutcome> {
    const hasStoreAnswered = await checkStore();
    const accountCheck = checkAccount();
    if (hasSubscription()) {
      return 'restored';
    }
    const hasAccountAnswered = await accountCheck;
    if (hasSubscription()) {
      return 'restored';
    }
    return hasStoreAnswered && hasAccountAnswered ? 'nothingToRestore' : 'restoreFailed';
  }

  async function runRestore(): Promise<BillingOutcome> {
    // The account can restore a plan even when the store is unavailable.
    const [{ status }] = await Promise.allSettled([billing.restore()]);
    const outcome = await findSubscription();
    return outcome === 'nothingToRestore' && status === 'rejected' ? 'restoreFailed' : outcome;
  }

  return createStore<PaywallState>()((set, get) => {
    const fetchPlans = createResourceLoader(
      () => applyTimeout(billing.getPlans(), STORE_TIMEOUT_MS),
      (plans) => set({ plans }),
    );

    async function trackAction(
      pendingAction: BillingAction,
      runAction: () => Promise<BillingOutcome>,
    ): Promise<void> {
      if (get().pendingAction === null) {
        set({ pendingAction, outcome: null });
        set({ outcome: await runAction(), pendingAction: null });
      }
    }

    return {
      plans: LOADING,
      pendingAction: null,
      outcome: null,

      loadPlans() {
        // Earlier plans are discarded, because trial eligibility may have changed.
        set({ plans: LOADING });
        return fetchPlans();
      },
      purchasePlan: (period) =>
        trackAction('purchase', () => runPurchase(period).catch(() => 'purchaseFailed')),
      restorePurchases: () => trackAction('restore', runRestore),
      checkSubscription: () => trackAction('check', findSubscription),
      clearOutcome: () => set({ outcome: null }),
    };
  });
}
