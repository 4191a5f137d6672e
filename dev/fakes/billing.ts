import { DAY_MS } from '@/constants/time';
import type { Entitlement } from '@/contract/entitlement';
import type { BillingService } from '@/types/billing';
import type { Clock } from '@/types/device';
import { createStore } from 'zustand';

import type { Fake } from './fake';
import type { FaultStore } from './faults';

type Subscription = Omit<Entitlement, 'checkedAt'>;

export interface FakeBilling extends Fake<BillingService, Subscription> {
  startTrial(): void;
  expireSubscription(): void;
}

export function createFakeBilling(clock: Clock, faults: FaultStore): FakeBilling {
  const state = createStore<Subscription>()(() => ({
    status: 'none',
    plan: null,
    trialEndsAt: null,
    currentPeriodEnd: null,
  }));
  return {
    state,
    async getEntitlement() {
      if (faults.getState().network === 'offline') {
        throw new Error('Simulated store failure: network is offline');
      }
      return { ...state.getState(), checkedAt: clock.getNow().toISOString() };
    },
    startTrial() {
      const trialEndsAt = new Date(clock.getNow().getTime() + 7 * DAY_MS).toISOString();
      state.setState({
        status: 'trialing',
        plan: 'yearly',
        trialEndsAt,
        currentPeriodEnd: trialEndsAt,
      });
    },
    expireSubscription() {
      state.setState({
        status: 'expired',
        plan: 'yearly',
        trialEndsAt: null,
        currentPeriodEnd: clock.getNow().toISOString(),
      });
    },
  };
}
