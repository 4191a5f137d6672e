import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { SECOND_MS } from '@/constants/time';
import { CODE_RESEND_INTERVAL_SECONDS } from '@/contract/api';
import { hasSubscribedStatus } from '@/contract/entitlement';
import { createStoredValue } from '@/services/storedValue';
import { isApiError, type Account, type CodeRequest } from '@/types/account';
import type { Resource } from '@/types/resource';
import { ignoreRejection } from '@/utils/promises';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<
  FeatureDependencies,
  'api' | 'clock' | 'entitlementStore' | 'keyValueStorage' | 'tokenStorage'
>;

export interface AccountState {
  /** The data is null while signed out. */
  account: Resource<Account | null>;
  hasLinkedPlan: Resource<boolean>;
  codeRequest: CodeRequest | null;
  /** Derives account from the token, which the entitlement store removes after a 401. */
  loadAccount: () => Promise<void>;
  /** Uploads this phone's purchase, then reads the account's plan. Signed out, it sends nothing. */
  syncLinkedPlan: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  openCodeEntry: (email: string, resendDelaySeconds: number) => void;
  closeCodeEntry: () => void;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Without a valid session it deletes nothing, and signs out. */
  deleteAccount: () => Promise<'deleted' | 'unauthorized'>;
}

export function createAccountStore({
  api,
  clock,
  entitlementStore,
  keyValueStorage,
  tokenStorage,
}: Dependencies): StoreApi<AccountState> {
  const storedEmail = createStoredValue(keyValueStorage, 'accountEmail', z.string().nullable());

  async function readAccount(): Promise<Account | null> {
    return (await tokenStorage.readToken()) === null ? null : { email: await storedEmail.read() };
  }

  async function deleteServerAccount(): Promise<'deleted' | 'unauthorized'> {
    const token = await tokenStorage.readToken();
    if (token === null) {
      return 'unauthorized';
    }
    try {
      await api.deleteAccount(token);
      return 'deleted';
    } catch (error) {
      if (isApiError(error, 'unauthorized')) {
        return 'unauthorized';
      }
      throw error;
    }
  }

  async function fetchHasLinkedPlan(): Promise<boolean> {
    const token = await tokenStorage.readToken();
    if (token === null) {
      return false;
    }
    await entitlementStore.getState().refreshEntitlement();
    return hasSubscribedStatus(await api.getEntitlement(token));
  }

  return createStore<AccountState>()((set, get) => {
    const loadAccount = createResourceLoader(readAccount, (account) => set({ account }));
    const loadLinkedPlan = createResourceLoader(fetchHasLinkedPlan, (hasLinkedPlan) =>
      set({ hasLinkedPlan }),
    );

    async function clearSession(): Promise<void> {
      await tokenStorage.removeToken();
      ignoreRejection(storedEmail.write(null));
      await loadAccount();
      void entitlementStore.getState().refreshEntitlement();
    }

    return {
      account: LOADING,
      hasLinkedPlan: LOADING,
      codeRequest: null,
      loadAccount,

      async syncLinkedPlan() {
        set({ hasLinkedPlan: LOADING });
        await loadLinkedPlan();
        await loadAccount();
      },

      async requestCode(email) {
        await api.requestCode(email);
        get().openCodeEntry(email, CODE_RESEND_INTERVAL_SECONDS);
      },

      openCodeEntry(email, resendDelaySeconds) {
        const resendAtMs = clock.getNow().getTime() + resendDelaySeconds * SECOND_MS;
        set({ codeRequest: { email, resendAtMs } });
      },

      closeCodeEntry: () => set({ codeRequest: null }),

      async signIn(email, code) {
        const session = await api.verifyCode(email, code);
        await storedEmail.write(session.email);
        await tokenStorage.writeToken(session.token);
        void get().syncLinkedPlan();
        await loadAccount();
        get().closeCodeEntry();
      },

      async signOut() {
        const token = await tokenStorage.readToken();
        await clearSession();
        if (token !== null) {
          // Signing out works offline. A token that is not revoked has no copy left, and expires.
          ignoreRejection(api.signOut(token));
        }
      },

      async deleteAccount() {
        const result = await deleteServerAccount();
        await clearSession();
        return result;
      },
    };
  });
}
