import { createStore, type StoreApi } from 'zustand';

import { insertArticleRead, listReadArticleIds } from '@/services/database/articleReadRepository';
import type { Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

export interface LearnState {
  readArticleIds: Resource<string[]>;
  loadReadArticleIds: () => Promise<void>;
  markArticleRead: (id: string) => Promise<void>;
}

export function createLearnStore({
  clock,
  database,
}: Pick<FeatureDependencies, 'clock' | 'database'>): StoreApi<LearnState> {
  return createStore<LearnState>()((set) => ({
    readArticleIds: LOADING,

    loadReadArticleIds: createResourceLoader(
      () => database.read(listReadArticleIds),
      (readArticleIds) => set({ readArticleIds }),
    ),

    markArticleRead(id) {
      const readAt = clock.getNow().toISOString();
      return database.write((connection) => insertArticleRead(connection, { id, readAt }));
    },
  }));
}
