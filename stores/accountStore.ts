import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type AccountState = object;

export function createAccountStore(_dependencies: FeatureDependencies): StoreApi<AccountState> {
  return createStore<AccountState>()(() => ({}));
}
