import { entitlementSchema, type Entitlement } from '@/contract/entitlement';
import type { PurchaseProof } from '@/contract/products';
import { z } from 'zod';

const fakePurchaseSchema = z.object({ purchaseId: z.string(), entitlement: entitlementSchema });
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** No store backs a fake purchase, so its proof carries the entitlement itself. */
export function encodeFakeProof(purchaseId: string, entitlement: Entitlement): PurchaseProof {
  return { store: 'google', purchaseToken: JSON.stringify({ purchaseId, entitlement }) };
}

/** Returns null for a proof that encodeFakeProof did not produce. */
export function decodeFakeProof(proof: PurchaseProof): FakePurchase | null {
  if (proof.store !== 'google') {
    return null;
  }
  try {
    return fakePurchaseSchema.parse(JSON.parse(proof.purchaseToken));
  } catch {
    return null;
  }
}

/** Returns what a store would report at now for a subscription that never renews. */
export function recheckFakeEntitlement(entitlement: Entitlement, now: Date): Entitlement {
  const { status, currentPeriodEnd } = entitlement;
  const hasEnded = currentPeriodEnd !== null && new Date(currentPeriodEnd) <= now;
  return { ...entitlement, status: hasEnded ? 'expired' : status, checkedAt: now.toISOString() };
}
