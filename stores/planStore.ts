import { createStore, type StoreApi } from 'zustand';

import type { PlanDetail } from '@/domain/plan';
import {
  findPlanDetail,
  listPlans,
  restoreStarterPlans,
  upsertSosPlan,
} from '@/services/database/planRepository';
import { deleteRow } from '@/services/database/rows';
import type { Plan } from '@/types/plan';
import type { Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database' | 'generateId'>;

export interface PlanState {
  plans: Resource<Plan[]>;
  loadPlans: () => Promise<void>;
  findPlanDetail: (id: string) => Promise<PlanDetail | null>;
  /** Also makes plan the one that SOS shows for its category. */
  savePlan: (plan: Plan) => Promise<void>;
  deletePlan: (id: string) => Promise<void>;
  restoreStarters: () => Promise<void>;
}

export function createPlanStore({
  clock,
  database,
  generateId,
}: Dependencies): StoreApi<PlanState> {
  return createStore<PlanState>()((set) => ({
    plans: LOADING,
    loadPlans: createResourceLoader(
      () => database.read(listPlans),
      (plans) => set({ plans }),
    ),
    findPlanDetail: (id) => database.read((connection) => findPlanDetail(connection, id)),
    savePlan: (plan) =>
      database.write((connection) => upsertSosPlan(connection, plan, clock.getNow())),
    deletePlan: (id) => database.write((connection) => deleteRow(connection, 'plans', id)),
    restoreStarters: () =>
      database.write((connection) => restoreStarterPlans(connection, generateId)),
  }));
}
