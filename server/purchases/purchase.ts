import { getSubscribedStatus, type BillingPeriod, type Entitlement } from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';

export interface Purchase {
  store: PurchaseProof['store'];
  /** Apple's originalTransactionId or Google's purchase token. Renewals keep it. */
  reference: string;
  environment: 'production' | 'sandbox';
  /** Google's linkedPurchaseToken: the purchase that this one replaces. */
  replacedReference: string | null;
  entitlement: Entitlement;
}

/** Both methods reject when the store cannot answer. */
export interface PurchaseVerifier {
  /** Resolves to null unless proof is a genuine purchase of one of PRODUCT_IDS. */
  verifyProof(proof: string, now: Date): Promise<Purchase | null>;
  /** Resolves to null when the store no longer has the purchase. */
  fetchEntitlement(purchase: Purchase, now: Date): Promise<Entitlement | null>;
}

/** A store without credentials has no verifier. */
export type PurchaseVerifiers = Record<Purchase['store'], PurchaseVerifier | null>;

interface SubscriptionState {
  plan: BillingPeriod;
  hasAccess: boolean;
  isFreeTrial: boolean;
  willRenew: boolean;
  periodEnd: Date | null;
}

export function buildEntitlement(state: SubscriptionState, now: Date): Entitlement {
  const currentPeriodEnd = state.periodEnd?.toISOString() ?? null;
  return {
    status: state.hasAccess ? getSubscribedStatus(state) : 'expired',
    plan: state.plan,
    trialEndsAt: state.isFreeTrial ? currentPeriodEnd : null,
    currentPeriodEnd,
    checkedAt: now.toISOString(),
  };
}
