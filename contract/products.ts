import { z } from 'zod';

import { billingPeriodSchema, type BillingPeriod } from './entitlement';

const MAX_PROOF_LENGTH = 16_000;

export const BUNDLE_ID = 'app.leeward';

/** One product per plan in both stores, because a Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'app.leeward.plus.monthly',
  yearly: 'app.leeward.plus.yearly',
};

export function findBillingPeriod(productId: string | undefined): BillingPeriod | null {
  return billingPeriodSchema.options.find((period) => PRODUCT_IDS[period] === productId) ?? null;
}

export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    signedTransaction: z.string().min(1).max(MAX_PROOF_LENGTH),
  }),
  z.object({ store: z.literal('google'), purchaseToken: z.string().min(1).max(MAX_PROOF_LENGTH) }),
]);
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
