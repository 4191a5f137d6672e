import { DAY_MS } from '@/constants/time';
import type { Entitlement } from '@/contract/entitlement';
import type { CachedEntitlement } from '@/types/billing';

import { isSubscribed } from './access';

const REFRESH_INTERVAL_MS = DAY_MS;

/** Null means unknown: the source has not answered, or its query failed. */
interface EntitlementSources {
  cached: CachedEntitlement | null;
  store: CachedEntitlement | null;
  /** The server's mirror. Its status is "none" when the user is signed out. */
  account: CachedEntitlement | null;
}

export function toCachedEntitlement(
  entitlement: Entitlement,
  source: CachedEntitlement['source'],
): CachedEntitlement {
  return { ...entitlement, source, price: null, areDatesEstimated: false, gracePeriodEnd: null };
}

/** Replaces estimated dates with verified ones that describe the current period of the same plan. */
function applyVerifiedDates(
  store: CachedEntitlement,
  candidate: CachedEntitlement | null,
  now: Date,
): CachedEntitlement {
  if (!store.areDatesEstimated || candidate === null || candidate.areDatesEstimated) {
    return store;
  }
  const { plan, trialEndsAt, currentPeriodEnd } = candidate;
  const isCurrentPeriod = currentPeriodEnd !== null && now < new Date(currentPeriodEnd);
  if (plan !== store.plan || !isCurrentPeriod || !isSubscribed(candidate, now)) {
    return store;
  }
  return { ...store, trialEndsAt, currentPeriodEnd, areDatesEstimated: false };
}

/** Returns the entitlement to use and cache, or null while no source is known. */
export function resolveEntitlement(
  { cached, store, account }: EntitlementSources,
  now: Date,
): CachedEntitlement | null {
  if (store !== null && isSubscribed(store, now)) {
    return applyVerifiedDates(store, account ?? cached, now);
  }
  if (store === null && cached?.source === 'store' && isSubscribed(cached, now)) {
    return cached;
  }
  if (isSubscribed(account, now)) {
    return account;
  }

  // Only the source that granted the cached entitlement can revoke it.
  const answer = cached?.source === 'account' ? account : store;
  if (answer === null) {
    return cached;
  }
  // Play stops listing an ended purchase, but a former subscriber keeps the expired access level.
  if (answer.status === 'none' && cached !== null && cached.status !== 'none') {
    return { ...answer, status: 'expired', plan: cached.plan };
  }
  return answer;
}

/** Returns true a day after checkedAt, or once the period that was current at checkedAt ends. */
export function isRefreshDue({ checkedAt, currentPeriodEnd }: Entitlement, now: Date): boolean {
  const checkedAtMs = Date.parse(checkedAt);
  const periodEndMs = currentPeriodEnd === null ? Infinity : Date.parse(currentPeriodEnd);
  const hasPeriodEnded = checkedAtMs < periodEndMs && periodEndMs <= now.getTime();
  return hasPeriodEnded || now.getTime() - checkedAtMs >= REFRESH_INTERVAL_MS;
}
