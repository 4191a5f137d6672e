import type { SqlConnection } from '@/types/database';
import type { KeyValueStorage } from '@/types/device';
import { createStore, type StoreApi } from 'zustand';

export const STORAGE_MODES = ['ok', 'failing', 'readOnly', 'hanging'] as const;
export const NETWORK_MODES = ['online', 'offline', 'slow'] as const;
type StorageMode = (typeof STORAGE_MODES)[number];

interface FaultState {
  database: StorageMode;
  keyValueStorage: StorageMode;
  network: (typeof NETWORK_MODES)[number];
}

export type FaultStore = StoreApi<FaultState>;

export function createFaultStore(): FaultStore {
  return createStore<FaultState>()(() => ({
    database: 'ok',
    keyValueStorage: 'ok',
    network: 'online',
  }));
}

function runWithFault<Result>(
  mode: StorageMode,
  access: 'read' | 'write',
  operation: () => Promise<Result>,
): Promise<Result> {
  if (mode === 'hanging') {
    return new Promise(() => undefined);
  }
  if (mode === 'failing' || (mode === 'readOnly' && access === 'write')) {
    return Promise.reject(new Error(`Simulated ${access} failure: storage mode is ${mode}`));
  }
  return operation();
}

export function injectDatabaseFaults(
  openDatabase: () => Promise<SqlConnection>,
  faults: FaultStore,
): () => Promise<SqlConnection> {
  const getMode = (): StorageMode => faults.getState().database;
  return async () => {
    const connection = await runWithFault(getMode(), 'read', openDatabase);
    return {
      execAsync: (sql) => runWithFault(getMode(), 'read', () => connection.execAsync(sql)),
      runAsync: (sql, parameters) =>
        runWithFault(getMode(), 'write', () => connection.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) =>
        runWithFault(getMode(), 'read', () => connection.getAllAsync(sql, parameters)),
      getFirstAsync: (sql, parameters) =>
        runWithFault(getMode(), 'read', () => connection.getFirstAsync(sql, parameters)),
      closeAsync: () => connection.closeAsync(),
    };
  };
}

export function injectKeyValueFaults(
  storage: KeyValueStorage,
  faults: FaultStore,
): KeyValueStorage {
  const getMode = (): StorageMode => faults.getState().keyValueStorage;
  return {
    getItem: (key) => runWithFault(getMode(), 'read', () => storage.getItem(key)),
    getAllKeys: () => runWithFault(getMode(), 'read', () => storage.getAllKeys()),
    setItem: (key, value) => runWithFault(getMode(), 'write', () => storage.setItem(key, value)),
    multiRemove: (keys) => runWithFault(getMode(), 'write', () => storage.multiRemove(keys)),
  };
}
