import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type LearnState = object;

export function createLearnStore(_dependencies: FeatureDependencies): StoreApi<LearnState> {
  return createStore<LearnState>()(() => ({}));
}
