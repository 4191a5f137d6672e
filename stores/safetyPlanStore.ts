import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type SafetyPlanState = object;

export function createSafetyPlanStore(
  _dependencies: FeatureDependencies,
): StoreApi<SafetyPlanState> {
  return createStore<SafetyPlanState>()(() => ({}));
}
