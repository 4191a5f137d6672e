import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type FollowUpState = object;

export function createFollowUpStore(_dependencies: FeatureDependencies): StoreApi<FollowUpState> {
  return createStore<FollowUpState>()(() => ({}));
}
