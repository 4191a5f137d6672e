import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { BillingService } from '@/types/billing';
import type { PlayBillingModule, StoreKitModule } from '@/types/nativeBilling';
import type { Services } from '@/types/services';

import { createPlayBilling } from './playBilling';
import { createStoreKitBilling } from './storeKitBilling';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(
    new Error('Billing is unavailable: the store-billing module is not linked'),
  );
}

export function createBillingService(
  dependencies: Pick<Services, 'clock' | 'keyValueStorage'>,
): BillingService {
  const storeKit = requireOptionalNativeModule<StoreKitModule>('StoreKitBilling');
  if (storeKit !== null) {
    return createStoreKitBilling(storeKit, dependencies.clock);
  }
  const playBilling = requireOptionalNativeModule<PlayBillingModule>('PlayBilling');
  if (playBilling !== null) {
    return createPlayBilling(playBilling, dependencies);
  }
  return {
    storeId: Platform.OS === 'ios' ? 'apple' : 'google',
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    subscribeToUpdates: () => () => undefined,
  };
}
