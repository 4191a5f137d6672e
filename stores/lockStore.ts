import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import type { AuthenticationResult } from '@/types/appLock';
import type { AppStatus } from '@/types/device';

import type { FeatureDependencies } from './featureDependencies';

// A system picker or share sheet also sends the app to the background on Android.
const LOCK_DELAY_MS = 30 * SECOND_MS;

type Dependencies = Pick<FeatureDependencies, 'authenticator' | 'clock' | 'preferencesStore'>;

export interface LockState {
  /** Personal data is shown only in the state "unlocked". */
  lockState: 'unknown' | 'locked' | 'unlocked';
  /** Increments each time the lock engages, also when it is already locked. */
  lockCount: number;
  /** Requires loaded preferences. */
  initializeLock: () => void;
  handleAppStatus: (appStatus: AppStatus) => void;
  unlockApp: () => Promise<void>;
  /** Changes the preference only after the owner has authenticated. */
  setLockEnabled: (isEnabled: boolean) => Promise<AuthenticationResult>;
}

export function createLockStore({
  authenticator,
  clock,
  preferencesStore,
}: Dependencies): StoreApi<LockState> {
  let backgroundedAtMs: number | null = null;

  function isLockEnabled(): boolean {
    return preferencesStore.getState().preferences.isAppLockEnabled;
  }

  async function authenticateOwner(): Promise<AuthenticationResult> {
    const result = await authenticator.authenticate();
    // Android's passcode screen sends the app to the background, which must not lock it again.
    backgroundedAtMs = null;
    return result;
  }

  return createStore<LockState>()((set) => ({
    lockState: 'unknown',
    lockCount: 0,

    initializeLock() {
      set({ lockState: isLockEnabled() ? 'locked' : 'unlocked' });
    },

    handleAppStatus(appStatus) {
      // The monotonic clock stops while the phone sleeps, so this uses the system time.
      const nowMs = clock.getNow().getTime();
      if (appStatus === 'background') {
        backgroundedAtMs ??= nowMs;
      } else if (appStatus === 'active' && backgroundedAtMs !== null) {
        const elapsedMs = nowMs - backgroundedAtMs;
        backgroundedAtMs = null;
        if (isLockEnabled() && (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0)) {
          set(({ lockCount }) => ({ lockState: 'locked', lockCount: lockCount + 1 }));
        }
      }
    },

    async unlockApp() {
      // With no passcode on the phone the lock lifts; otherwise it would exclude the owner.
      if ((await authenticateOwner()) !== 'failure') {
        set({ lockState: 'unlocked' });
      }
    },

    async setLockEnabled(isEnabled) {
      const result = await authenticateOwner();
      if (result === 'success' || (result === 'unavailable' && !isEnabled)) {
        await preferencesStore.getState().updatePreferences({ isAppLockEnabled: isEnabled });
      }
      return result;
    },
  }));
}
