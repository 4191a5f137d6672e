import { z } from 'zod';

import { billingPeriodSchema, entitlementSchema, type BillingPeriod } from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';

import type { Unsubscribe } from './device';

export const cachedEntitlementSchema = entitlementSchema.extend({
  source: z.enum(['store', 'account']),
  /** The localized price of one period. */
  price: z.string().nullable(),
  /** True when the app computed the dates, because the store reported none. */
  areDatesEstimated: z.boolean(),
  /** Set while the store retries a failed renewal and still grants access. */
  gracePeriodEnd: z.iso.datetime().nullable(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export type StoreId = PurchaseProof['store'];

export const billingPlanSchema = z.object({
  period: billingPeriodSchema,
  /** The localized recurring price. */
  price: z.string(),
  /** Null unless the store offers this user a free trial. */
  trialDays: z.number().nullable(),
});
export type BillingPlan = z.infer<typeof billingPlanSchema>;

export type PurchaseResult = 'purchased' | 'alreadyOwned' | 'pending' | 'cancelled';

export interface StoreEntitlement {
  entitlement: CachedEntitlement;
  /** Null when the store has no purchase. */
  proof: PurchaseProof | null;
}

/** Each promise rejects when the store is unavailable. */
export interface BillingService {
  storeId: StoreId;
  /** Omits a plan for which the store has no price. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(period: BillingPeriod): Promise<PurchaseResult>;
  /** May ask for the store's credentials, so only a Restore button calls it. */
  restore(): Promise<void>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports renewals and approved purchases. Expiry and cancellation emit nothing. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}

export type BillingOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';
