import { createStore, type StoreApi } from 'zustand';

import { buildPartItems, getPartFormId, type SafetyPlanEntry } from '@/domain/safetyPlan';
import { listSafetyPlanItems, replacePartItems } from '@/services/database/safetyPlanRepository';
import { deleteUnsavedForm } from '@/services/database/unsavedFormRepository';
import type { Resource } from '@/types/resource';
import type { SafetyPlanItem, SafetyPlanPart } from '@/types/safetyPlan';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

export interface SafetyPlanState {
  items: Resource<SafetyPlanItem[]>;
  loadItems: () => Promise<void>;
  /** Also deletes the unsaved copy of entries, in the same transaction. */
  savePart: (part: SafetyPlanPart, entries: SafetyPlanEntry[]) => Promise<void>;
}

export function createSafetyPlanStore({
  database,
}: Pick<FeatureDependencies, 'database'>): StoreApi<SafetyPlanState> {
  return createStore<SafetyPlanState>()((set) => ({
    items: LOADING,
    loadItems: createResourceLoader(
      () => database.read(listSafetyPlanItems),
      (items) => set({ items }),
    ),

    async savePart(part, entries) {
      // The next form starts from items, so they are read with the write and cannot be outdated.
      const data = await database.write(async (connection) => {
        await replacePartItems(connection, part, buildPartItems(part, entries));
        await deleteUnsavedForm(connection, getPartFormId(part));
        return listSafetyPlanItems(connection);
      });
      set({ items: { status: 'ready', data } });
    },
  }));
}
