import { createStore, type StoreApi } from 'zustand';

import { getPatternData } from '@/services/database/patternRepository';
import type { PatternData } from '@/types/pattern';
import type { Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database'>;

export interface PatternState {
  patterns: Resource<PatternData>;
  loadPatterns: () => Promise<void>;
}

export function createPatternStore({ clock, database }: Dependencies): StoreApi<PatternState> {
  return createStore<PatternState>()((set) => ({
    patterns: LOADING,
    loadPatterns: createResourceLoader(
      () => database.read((connection) => getPatternData(connection, clock.getNow())),
      (patterns) => set({ patterns }),
    ),
  }));
}
