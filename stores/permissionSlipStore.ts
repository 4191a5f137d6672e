import { createStore, type StoreApi } from 'zustand';

import type { SlipTotals } from '@/domain/permissionSlip';
import {
  getSlipTotals,
  incrementUsedCount,
  listSlips,
  upsertSlip,
} from '@/services/database/permissionSlipRepository';
import { deleteRow, findRow } from '@/services/database/rows';
import type { PermissionSlip } from '@/types/permissionSlip';
import type { PagedList, Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createPagedLoader, createResourceLoader, LOADING } from './resource';

export interface PermissionSlipState {
  slips: Resource<PagedList<PermissionSlip>>;
  totals: Resource<SlipTotals>;
  loadSlips: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  loadTotals: () => Promise<void>;
  findSlip: (id: string) => Promise<PermissionSlip | null>;
  saveSlip: (slip: PermissionSlip) => Promise<void>;
  recordUse: (id: string) => Promise<void>;
  deleteSlip: (id: string) => Promise<void>;
}

export function createPermissionSlipStore({
  database,
}: Pick<FeatureDependencies, 'database'>): StoreApi<PermissionSlipState> {
  return createStore<PermissionSlipState>()((set, get) => {
    const slipLoader = createPagedLoader<PermissionSlip>({
      fetchPage: (request) => database.read((connection) => listSlips(connection, request)),
      getResource: () => get().slips,
      setResource: (slips) => set({ slips }),
    });

    return {
      slips: LOADING,
      totals: LOADING,
      loadSlips: slipLoader.reload,
      loadNextPage: slipLoader.loadNextPage,
      loadTotals: createResourceLoader(
        () => database.read(getSlipTotals),
        (totals) => set({ totals }),
      ),
      findSlip: (id) =>
        database.read((connection) => findRow<PermissionSlip>(connection, 'permission_slips', id)),
      saveSlip: (slip) => database.write((connection) => upsertSlip(connection, slip)),
      recordUse: (id) => database.write((connection) => incrementUsedCount(connection, id)),
      deleteSlip: (id) =>
        database.write((connection) => deleteRow(connection, 'permission_slips', id)),
    };
  });
}
