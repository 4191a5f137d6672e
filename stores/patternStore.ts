import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type PatternState = object;

export function createPatternStore(_dependencies: FeatureDependencies): StoreApi<PatternState> {
  return createStore<PatternState>()(() => ({}));
}
