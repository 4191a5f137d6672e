import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type BreathingState = object;

export function createBreathingStore(_dependencies: FeatureDependencies): StoreApi<BreathingState> {
  return createStore<BreathingState>()(() => ({}));
}
