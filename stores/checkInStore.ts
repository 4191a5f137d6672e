import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type CheckInState = object;

export function createCheckInStore(_dependencies: FeatureDependencies): StoreApi<CheckInState> {
  return createStore<CheckInState>()(() => ({}));
}
