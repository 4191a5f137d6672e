import { PRODUCT_IDS } from '@/contract/products';
import type { BillingService } from '@/types/billing';
import type { Clock } from '@/types/device';
import type { StoreKitModule } from '@/types/nativeBilling';

import { mapStoreKitEntitlement, mapStoreKitPlans } from './storeKitMapping';

export function createStoreKitBilling(storeKit: StoreKitModule, clock: Clock): BillingService {
  const productIds = Object.values(PRODUCT_IDS);
  return {
    storeId: 'apple',
    getPlans: async () => mapStoreKitPlans(await storeKit.getProducts(productIds)),
    purchase: (period) => storeKit.purchaseProduct(PRODUCT_IDS[period]),
    restore: () => storeKit.syncTransactions(),
    getEntitlement: async () =>
      mapStoreKitEntitlement(await storeKit.getLatestTransactions(productIds), clock.getNow()),
    subscribeToUpdates(listener) {
      const subscription = storeKit.addListener('onUpdate', listener);
      return () => subscription.remove();
    },
  };
}
