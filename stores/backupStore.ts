import { createStore, type StoreApi } from 'zustand';

import { isBackupOfferDue, MIN_ENTRY_COUNT } from '@/domain/backup/offer';
import { appendPhotoCount, countEntries } from '@/domain/backup/recordCounts';
import { countStoredRecords } from '@/services/database/backupRepository';
import { eraseStoredData, type EraseDependencies } from '@/services/eraseStoredData';
import { createStoredValue } from '@/services/storedValue';
import type { BackupDependencies, RecordCount } from '@/types/backup';
import { timestampSchema } from '@/types/fields';
import type { Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = EraseDependencies & Pick<FeatureDependencies, 'clock' | 'profileStore'>;

export interface BackupState {
  counts: Resource<RecordCount[]>;
  isOfferDue: Resource<boolean>;
  loadCounts: () => Promise<void>;
  loadOffer: () => Promise<void>;
  snoozeOffer: () => Promise<void>;
  /** The caller passes the export or restore in, so that startup never evaluates fflate. */
  runOperation: <Result>(
    operation: (dependencies: BackupDependencies) => Promise<Result>,
  ) => Promise<Result>;
  /** Calls rebuildStores once everything is erased. After a failure the stores stay in use. */
  deleteAllData: (rebuildStores: () => void) => Promise<void>;
}

export function createBackupStore(dependencies: Dependencies): StoreApi<BackupState> {
  const { clock, database, keyValueStorage, photoStorage, profileStore } = dependencies;
  const snoozedAt = createStoredValue(keyValueStorage, 'backupOfferSnoozedAt', timestampSchema);

  async function fetchCounts(): Promise<RecordCount[]> {
    const photoNames = await photoStorage.listFileNames();
    return appendPhotoCount(await database.read(countStoredRecords), photoNames.length);
  }

  async function fetchIsOfferDue(): Promise<boolean> {
    const counts = await database.read((connection) =>
      countStoredRecords(connection, MIN_ENTRY_COUNT),
    );
    return isBackupOfferDue(countEntries(counts), await snoozedAt.read(), clock.getNow());
  }

  return createStore<BackupState>()((set, get) => ({
    counts: LOADING,
    isOfferDue: LOADING,
    loadCounts: createResourceLoader(fetchCounts, (counts) => set({ counts })),
    loadOffer: createResourceLoader(fetchIsOfferDue, (isOfferDue) => set({ isOfferDue })),

    async snoozeOffer() {
      await snoozedAt.write(clock.getNow().toISOString());
      await get().loadOffer();
    },

    runOperation: (operation) => operation(dependencies),

    async deleteAllData(rebuildStores) {
      await eraseStoredData(dependencies);
      // This queues a sync with an empty schedule, which undoes any sync that is still running.
      profileStore.setState({ profile: null });
      database.disconnect();
      rebuildStores();
    },
  }));
}
