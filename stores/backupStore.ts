import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type BackupState = object;

export function createBackupStore(_dependencies: FeatureDependencies): StoreApi<BackupState> {
  return createStore<BackupState>()(() => ({}));
}
