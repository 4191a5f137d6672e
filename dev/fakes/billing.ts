import { DAY_MS, SECOND_MS } from '@/constants/time';
import { BILLING_PERIODS, STANDARD_TRIAL_DAYS } from '@/content/subscription';
import type { BillingPeriod } from '@/contract/entitlement';
import { getNextRenewal } from '@/domain/billingPeriod';
import type { BillingService, CachedEntitlement } from '@/types/billing';
import type { Clock } from '@/types/device';
import { createStore } from 'zustand';

import { createEmitter } from './emitter';
import type { Fake } from './fake';
import type { FaultStore } from './faults';
import { encodeFakeProof } from './purchaseProof';

export const STORE_MODES = ['ok', 'noTrial', 'noPrices', 'unavailable'] as const;
export const PURCHASE_MODES = ['purchased', 'pending', 'cancelled', 'unavailable'] as const;

const PRICES: Record<BillingPeriod, string> = { yearly: '$39.99', monthly: '$5.99' };
const SLOW_RESPONSE_MS = 4 * SECOND_MS;
const GRACE_PERIOD_DAYS = 16;

type Subscription = Pick<
  CachedEntitlement,
  'status' | 'plan' | 'trialEndsAt' | 'currentPeriodEnd' | 'gracePeriodEnd'
>;

export interface FakeBillingState extends Subscription {
  storeMode: (typeof STORE_MODES)[number];
  /** The result of the next purchase. */
  purchaseMode: (typeof PURCHASE_MODES)[number];
  pendingPlan: BillingPeriod | null;
  /** Empty until the first purchase. */
  purchaseId: string;
}

export interface FakeBilling extends Fake<BillingService, FakeBillingState> {
  startTrial(): void;
  cancelSubscription(): void;
  expireSubscription(): void;
  failRenewal(): void;
  approvePendingPurchase(): void;
  /** Notifies the app. Of the commands above, only approvePendingPurchase does so by itself. */
  emitUpdate(): void;
}

/** Applies the conversion, renewals or expiry that a store performs by now. */
function advanceSubscription(state: Subscription, now: Date): Subscription {
  const { status, plan, trialEndsAt, currentPeriodEnd, gracePeriodEnd } = state;
  const accessEnd = gracePeriodEnd ?? currentPeriodEnd;
  if (plan === null || accessEnd === null || now < new Date(accessEnd)) {
    return { status, plan, trialEndsAt, currentPeriodEnd, gracePeriodEnd };
  }
  const willRenew = (status === 'trialing' || status === 'active') && gracePeriodEnd === null;
  return {
    status: willRenew ? 'active' : 'expired',
    plan,
    trialEndsAt: null,
    currentPeriodEnd: willRenew
      ? getNextRenewal(new Date(accessEnd), plan, now).toISOString()
      : accessEnd,
    gracePeriodEnd: null,
  };
}

export function createFakeBilling(clock: Clock, faults: FaultStore): FakeBilling {
  const state = createStore<FakeBillingState>()(() => ({
    status: 'none',
    plan: null,
    trialEndsAt: null,
    currentPeriodEnd: null,
    gracePeriodEnd: null,
    storeMode: 'ok',
    purchaseMode: 'purchased',
    pendingPlan: null,
    purchaseId: '',
  }));
  const updates = createEmitter();

  function getTimestampAfter(dayCount: number): string {
    return new Date(clock.getNow().getTime() + dayCount * DAY_MS).toISOString();
  }

  function setSubscription(fields: Partial<Subscription>): void {
    const { plan, purchaseId } = state.getState();
    state.setState({
      purchaseId: purchaseId || `purchase-${Date.now()}`,
      plan: plan ?? 'yearly',
      trialEndsAt: null,
      currentPeriodEnd: clock.getNow().toISOString(),
      gracePeriodEnd: null,
      pendingPlan: null,
      ...fields,
    });
  }

  function assertAvailable(): void {
    const { network } = faults.getState();
    const { storeMode } = state.getState();
    if (network === 'offline' || storeMode === 'unavailable') {
      throw new Error(`Simulated store failure: network is ${network}, storeMode is ${storeMode}`);
    }
  }

  async function simulateRequest(): Promise<void> {
    if (faults.getState().network === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    assertAvailable();
  }

  function isEligibleForTrial(): boolean {
    const { status, storeMode } = state.getState();
    return status === 'none' && storeMode !== 'noTrial';
  }

  function startTrial(plan: BillingPeriod): void {
    const trialEndsAt = getTimestampAfter(STANDARD_TRIAL_DAYS);
    setSubscription({ status: 'trialing', plan, trialEndsAt, currentPeriodEnd: trialEndsAt });
  }

  function completePurchase(plan: BillingPeriod): void {
    if (isEligibleForTrial()) {
      startTrial(plan);
    } else {
      setSubscription({ status: 'active', plan });
    }
  }

  return {
    state,
    storeId: 'apple',

    async getPlans() {
      await simulateRequest();
      if (state.getState().storeMode === 'noPrices') {
        return [];
      }
      const trialDays = isEligibleForTrial() ? STANDARD_TRIAL_DAYS : null;
      return BILLING_PERIODS.map((period) => ({ period, price: PRICES[period], trialDays }));
    },
    async purchase(period) {
      await simulateRequest();
      const { purchaseMode } = state.getState();
      if (purchaseMode === 'unavailable') {
        throw new Error('Simulated store failure: purchaseMode is unavailable');
      }
      if (purchaseMode === 'pending') {
        state.setState({ pendingPlan: period });
      }
      if (purchaseMode === 'purchased') {
        completePurchase(period);
      }
      return purchaseMode;
    },
    restore: simulateRequest,
    // A store answers this from its local cache, so a slow network does not delay it.
    async getEntitlement() {
      assertAvailable();
      const now = clock.getNow();
      const subscription = advanceSubscription(state.getState(), now);
      const { purchaseId, storeMode } = state.getState();
      const hasPrices = storeMode !== 'noPrices';
      const price = hasPrices && subscription.plan !== null ? PRICES[subscription.plan] : null;
      const entitlement = { ...subscription, checkedAt: now.toISOString() };
      return {
        entitlement: { ...entitlement, source: 'store', price, areDatesEstimated: false },
        proof: entitlement.status === 'none' ? null : encodeFakeProof(purchaseId, entitlement),
      };
    },
    subscribeToUpdates: updates.subscribe,

    startTrial: () => startTrial('yearly'),
    cancelSubscription() {
      const subscription = advanceSubscription(state.getState(), clock.getNow());
      if (subscription.status === 'trialing' || subscription.status === 'active') {
        setSubscription({ ...subscription, status: 'canceled' });
      }
    },
    expireSubscription: () => setSubscription({ status: 'expired' }),
    failRenewal: () =>
      setSubscription({ status: 'active', gracePeriodEnd: getTimestampAfter(GRACE_PERIOD_DAYS) }),
    approvePendingPurchase() {
      const { pendingPlan } = state.getState();
      if (pendingPlan !== null) {
        completePurchase(pendingPlan);
        updates.emit();
      }
    },
    emitUpdate: updates.emit,
  };
}
