import type { PurchaseVerifier } from '@/server/purchases/purchase';

import { decodeFakeProof, recheckFakeEntitlement } from '../fakes/purchaseProof';

/** Accepts the proofs of the fake store, which have the shape of Google's. */
export function createFakeVerifier(): PurchaseVerifier {
  return {
    async verifyProof(purchaseToken, now) {
      const purchase = decodeFakeProof({ store: 'google', purchaseToken });
      if (purchase === null) {
        return null;
      }
      return {
        store: 'google',
        reference: purchase.purchaseId,
        environment: 'sandbox',
        replacedReference: null,
        entitlement: recheckFakeEntitlement(purchase.entitlement, now),
      };
    },
    fetchEntitlement: async ({ entitlement }, now) => recheckFakeEntitlement(entitlement, now),
  };
}
