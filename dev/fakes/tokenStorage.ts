import type { TokenStorage } from '@/types/account';
import { createStore, type StoreApi } from 'zustand';

export type FakeTokenStorage = TokenStorage & { state: StoreApi<object> };

export function createFakeTokenStorage(): FakeTokenStorage {
  return { state: createStore(() => ({})) };
}
