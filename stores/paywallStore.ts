import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type PaywallState = object;

export function createPaywallStore(_dependencies: FeatureDependencies): StoreApi<PaywallState> {
  return createStore<PaywallState>()(() => ({}));
}
