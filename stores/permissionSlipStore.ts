import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type PermissionSlipState = object;

export function createPermissionSlipStore(
  _dependencies: FeatureDependencies,
): StoreApi<PermissionSlipState> {
  return createStore<PermissionSlipState>()(() => ({}));
}
