import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type PlanState = object;

export function createPlanStore(_dependencies: FeatureDependencies): StoreApi<PlanState> {
  return createStore<PlanState>()(() => ({}));
}
