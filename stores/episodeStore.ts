import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type EpisodeState = object;

export function createEpisodeStore(_dependencies: FeatureDependencies): StoreApi<EpisodeState> {
  return createStore<EpisodeState>()(() => ({}));
}
