import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import { resolveEntitlement, toCachedEntitlement } from '@/domain/entitlement';
import { syncAccountEntitlement } from '@/services/accountEntitlement';
import { createStoredValue } from '@/services/storedValue';
import {
  cachedEntitlementSchema,
  type CachedEntitlement,
  type StoreEntitlement,
} from '@/types/billing';
import { ignoreRejection } from '@/utils/promises';
import { applyTimeout } from '@/utils/timeout';

import type { StoreDependencies } from './dependencies';

export const STORE_TIMEOUT_MS = 10 * SECOND_MS;

type Dependencies = Pick<
  StoreDependencies,
  'api' | 'billing' | 'clock' | 'keyValueStorage' | 'tokenStorage'
>;

/** No action rejects: after a failed query the cached entitlement stays in effect. */
export interface EntitlementState {
  /** Null while unknown. A user who never subscribed has the status "none". */
  entitlement: CachedEntitlement | null;
  /** True once a store query has succeeded or failed. */
  hasCheckedStore: boolean;
  hasPurchaseConflict: boolean;
  loadCachedEntitlement: () => Promise<void>;
  /** Resolves to false when the store did not answer. */
  checkStore: () => Promise<boolean>;
  /** Uploads the proof from the latest checkStore. Resolves to false when the server did not answer. */
  checkAccount: () => Promise<boolean>;
  /** Applies the store's answer first, so that a slow server does not delay it. */
  refreshEntitlement: () => Promise<void>;
}

export function createEntitlementStore(dependencies: Dependencies): StoreApi<EntitlementState> {
  const { billing, clock, keyValueStorage } = dependencies;
  const cache = createStoredValue(keyValueStorage, 'entitlement', cachedEntitlementSchema);
  let storeAnswer: StoreEntitlement | null = null;
  let storeQueue = Promise.resolve(false);
  let latestAccountRequestId = 0;

  return createStore<EntitlementState>()((set, get) => {
    function applyAnswers(account: CachedEntitlement | null): void {
      const cached = get().entitlement;
      const store = storeAnswer?.entitlement ?? null;
      const entitlement = resolveEntitlement({ cached, store, account }, clock.getNow());
      if (entitlement !== null && entitlement !== cached) {
        set({ entitlement });
        ignoreRejection(cache.write(entitlement));
      }
    }

    async function queryStore(): Promise<boolean> {
      const [result] = await Promise.allSettled([
        applyTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS),
      ]);
      storeAnswer = result.status === 'fulfilled' ? result.value : null;
      applyAnswers(null);
      set({ hasCheckedStore: true });
      return storeAnswer !== null;
    }

    return {
      entitlement: null,
      hasCheckedStore: false,
      hasPurchaseConflict: false,

      async loadCachedEntitlement() {
        // An unreadable cache leaves the entitlement unknown, and the next answer overwrites it.
        const [result] = await Promise.allSettled([cache.read()]);
        if (result.status === 'fulfilled') {
          set({ entitlement: result.value });
        }
      },

      checkStore() {
        // Queries run in order, so that an answer from before a purchase cannot arrive after it.
        storeQueue = storeQueue.then(queryStore);
        return storeQueue;
      },

      async checkAccount() {
        latestAccountRequestId += 1;
        const requestId = latestAccountRequestId;
        const [result] = await Promise.allSettled([
          syncAccountEntitlement(dependencies, storeAnswer?.proof ?? null),
        ]);
        // A superseded answer may belong to an account that has since signed out.
        if (result.status === 'fulfilled' && requestId === latestAccountRequestId) {
          applyAnswers(toCachedEntitlement(result.value.entitlement, 'account'));
          set({ hasPurchaseConflict: result.value.hasPurchaseConflict });
        }
        return result.status === 'fulfilled';
      },

      async refreshEntitlement() {
        await get().checkStore();
        await get().checkAccount();
      },
    };
  });
}
