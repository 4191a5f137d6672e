import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type DrawerState = object;

export function createDrawerStore(_dependencies: FeatureDependencies): StoreApi<DrawerState> {
  return createStore<DrawerState>()(() => ({}));
}
