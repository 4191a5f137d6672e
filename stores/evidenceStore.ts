import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type EvidenceState = object;

export function createEvidenceStore(_dependencies: FeatureDependencies): StoreApi<EvidenceState> {
  return createStore<EvidenceState>()(() => ({}));
}
