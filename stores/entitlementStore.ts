import { createStore, type StoreApi } from 'zustand';

import { entitlementSchema, type Entitlement } from '@/contract/entitlement';
import { createStoredValue } from '@/services/storedValue';

import type { StoreDependencies } from './dependencies';

export interface EntitlementState {
  entitlement: Entitlement | null;
  loadCachedEntitlement: () => Promise<void>;
  /** Never rejects: after a failed query the cached entitlement stays in effect. */
  refreshEntitlement: () => Promise<void>;
}

export function createEntitlementStore({
  billing,
  keyValueStorage,
}: Pick<StoreDependencies, 'billing' | 'keyValueStorage'>): StoreApi<EntitlementState> {
  const cachedEntitlement = createStoredValue(keyValueStorage, 'entitlement', entitlementSchema);

  return createStore<EntitlementState>()((set) => ({
    entitlement: null,

    async loadCachedEntitlement() {
      set({ entitlement: await cachedEntitlement.read() });
    },

    async refreshEntitlement() {
      const [result] = await Promise.allSettled([billing.getEntitlement()]);
      if (result.status === 'fulfilled') {
        set({ entitlement: result.value });
        await Promise.allSettled([cachedEntitlement.write(result.value)]);
      }
    },
  }));
}
