import { DAY_MS } from '@/constants/time';
import type { Entitlement } from '@/contract/entitlement';

const CACHE_LIFETIME_MS = 7 * DAY_MS;

type AccessLevel = 'free' | 'plus' | 'expired';

/** The collections are manual Evidence, Receipts and Permission Slips. Unlisted features are free. */
const ALLOWED_LEVELS = {
  viewPatterns: ['plus', 'expired'],
  editCollectionItem: ['plus', 'expired'],
  createCollectionItem: ['plus'],
  editPlans: ['plus'],
  readPlusArticles: ['plus'],
  receiveCheckInReminders: ['plus'],
} satisfies Record<string, AccessLevel[]>;

export type Feature = keyof typeof ALLOWED_LEVELS;

export function isCacheStale({ checkedAt }: Entitlement, now: Date): boolean {
  return now.getTime() - Date.parse(checkedAt) > CACHE_LIFETIME_MS;
}

/** A plan that renews never ends by date: only the store knows whether the renewal failed. */
export function hasEnded({ status, currentPeriodEnd }: Entitlement, now: Date): boolean {
  if (status === 'canceled') {
    return currentPeriodEnd !== null && now >= new Date(currentPeriodEnd);
  }
  return status === 'expired';
}

function getAccessLevel(entitlement: Entitlement | null, now: Date): AccessLevel {
  if (entitlement === null || entitlement.status === 'none') {
    return 'free';
  }
  return hasEnded(entitlement, now) || isCacheStale(entitlement, now) ? 'expired' : 'plus';
}

export function isSubscribed(entitlement: Entitlement | null, now: Date): boolean {
  return getAccessLevel(entitlement, now) === 'plus';
}

export function hasAccess(feature: Feature, entitlement: Entitlement | null, now: Date): boolean {
  const allowedLevels: AccessLevel[] = ALLOWED_LEVELS[feature];
  return allowedLevels.includes(getAccessLevel(entitlement, now));
}
