import type { QuickActions } from '@/types/quickActions';
import { createStore, type StoreApi } from 'zustand';

export type FakeQuickActions = QuickActions & { state: StoreApi<object> };

export function createFakeQuickActions(): FakeQuickActions {
  return { state: createStore(() => ({})) };
}
