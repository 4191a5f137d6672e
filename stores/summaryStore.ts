import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type SummaryState = object;

export function createSummaryStore(_dependencies: FeatureDependencies): StoreApi<SummaryState> {
  return createStore<SummaryState>()(() => ({}));
}
