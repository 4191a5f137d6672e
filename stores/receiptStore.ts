import { createStore, type StoreApi } from 'zustand';

import type { FeatureDependencies } from './featureDependencies';

export type ReceiptState = object;

export function createReceiptStore(_dependencies: FeatureDependencies): StoreApi<ReceiptState> {
  return createStore<ReceiptState>()(() => ({}));
}
