import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import { countRows } from '@/services/database/rows';
import { applyTimeout } from '@/utils/timeout';

import type { FeatureDependencies } from './featureDependencies';
import type { LockState } from './lockStore';

const STARTUP_TIMEOUT_MS = 5 * SECOND_MS;

type Dependencies = Pick<
  FeatureDependencies,
  'database' | 'entitlementStore' | 'preferencesStore' | 'profileStore'
>;

export interface StartupState {
  status: 'loading' | 'error' | 'ready';
  loadApp: () => Promise<void>;
  retryLoad: () => Promise<void>;
}

export function createStartupStore(
  { database, entitlementStore, preferencesStore, profileStore }: Dependencies,
  lockStore: StoreApi<LockState>,
): StoreApi<StartupState> {
  function loadStoredState(): Promise<unknown> {
    return Promise.all([
      preferencesStore.getState().loadPreferences().then(lockStore.getState().initializeLock),
      profileStore.getState().loadProfile(),
      entitlementStore.getState().loadCachedEntitlement(),
      // The first query opens and migrates the database.
      database.read((connection) => countRows(connection, 'plans')),
    ]);
  }

  return createStore<StartupState>()((set, get) => ({
    status: 'loading',

    async loadApp() {
      try {
        await applyTimeout(loadStoredState(), STARTUP_TIMEOUT_MS);
        set({ status: 'ready' });
      } catch {
        set({ status: 'error' });
      }
    },

    retryLoad() {
      database.disconnect();
      return get().loadApp();
    },
  }));
}
