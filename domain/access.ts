import { DAY_MS } from '@/constants/time';
import type { Entitlement } from '@/contract/entitlement';

const CACHE_LIFETIME_MS = 7 * DAY_MS;

export type AccessLevel = 'free' | 'plus' | 'expired';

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

function getAccessLevel(entitlement: Entitlement | null, now: Date): AccessLevel {
  if (entitlement === null || entitlement.status === 'none') {
    return 'free';
  }
  const { status, checkedAt, currentPeriodEnd } = entitlement;
  if (status === 'expired' || now.getTime() - Date.parse(checkedAt) > CACHE_LIFETIME_MS) {
    return 'expired';
  }
  if (status === 'canceled') {
    return currentPeriodEnd !== null && now < new Date(currentPeriodEnd) ? 'plus' : 'expired';
  }
  return 'plus';
}

export function hasAccess(feature: Feature, entitlement: Entitlement | null, now: Date): boolean {
  const allowedLevels: AccessLevel[] = ALLOWED_LEVELS[feature];
  return allowedLevels.includes(getAccessLevel(entitlement, now));
}
