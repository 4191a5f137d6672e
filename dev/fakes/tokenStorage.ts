import type { TokenStorage } from '@/types/account';
import { createStore } from 'zustand';

import type { Fake } from './fake';

export type FakeTokenStorage = Fake<TokenStorage, { token: string | null }>;

export function createFakeTokenStorage(): FakeTokenStorage {
  const state = createStore<{ token: string | null }>()(() => ({ token: null }));
  return {
    state,
    readToken: async () => state.getState().token,
    writeToken: async (token) => state.setState({ token }),
    removeToken: async () => state.setState({ token: null }),
  };
}
