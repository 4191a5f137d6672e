import type { CachedEntitlement } from '@/types/billing';

import type { TestEnvironment } from './testEnvironment';

/** A yearly plan from the store, last checked on 8 January 2027 at 10:00 UTC. */
export function buildEntitlement(overrides: Partial<CachedEntitlement> = {}): CachedEntitlement {
  return {
    status: 'active',
    plan: 'yearly',
    trialEndsAt: null,
    currentPeriodEnd: '2028-01-08T10:00:00.000Z',
    checkedAt: '2027-01-08T10:00:00.000Z',
    source: 'store',
    price: '$39.99',
    areDatesEstimated: false,
    gracePeriodEnd: null,
    ...overrides,
  };
}

/** A trial that ends on 15 January 2027 at 10:00 local time. */
export function buildTrialEntitlement(overrides: Partial<CachedEntitlement> = {}) {
  const trialEndsAt = new Date(2027, 0, 15, 10).toISOString();
  return buildEntitlement({
    status: 'trialing',
    trialEndsAt,
    currentPeriodEnd: trialEndsAt,
    ...overrides,
  });
}

export function storeSession({ fakes }: TestEnvironment, email = 'sam@example.com') {
  const token = fakes.api.createSession(email);
  fakes.tokenStorage.state.setState({ token });
  return token;
}

export async function uploadStorePurchase({ fakes }: TestEnvironment, token: string) {
  const { proof } = await fakes.billing.getEntitlement();
  await fakes.api.uploadPurchase(token, proof);
}

/** Signs in to an account with a trial that this device's store does not list. */
export async function storeSessionWithTrial(environment: TestEnvironment) {
  const { billing } = environment.fakes;
  billing.startTrial();
  await uploadStorePurchase(environment, storeSession(environment));
  billing.state.setState(billing.state.getInitialState());
}
