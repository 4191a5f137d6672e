import { planMerge } from '@/domain/backup/merge';
import { appendPhotoCount, countCollections } from '@/domain/backup/recordCounts';
import {
  insertCollections,
  listReceiptPhotos,
  listStoredCollections,
} from '@/services/database/backupRepository';
import type { BackupDependencies, PhotoProgress, RestoreReport } from '@/types/backup';

import type { BackupPhoto, OpenedBackup } from './openBackup';

type Dependencies = Pick<BackupDependencies, 'database' | 'photoStorage'>;

interface RestoreOptions {
  /** Runs last in the transaction, so that its failure also rolls back the records. */
  beforeCommit?: () => Promise<void>;
  onProgress?: (progress: PhotoProgress) => void;
}

/** Returns the photos that a Receipt references after the merge and that storage lacks. */
async function listMissingPhotos(
  { database, photoStorage }: Dependencies,
  { backup, photos }: OpenedBackup,
): Promise<BackupPhoto[]> {
  // A stored Receipt comes last, so it replaces the imported one that has its id.
  const receipts = [...backup.receipts, ...(await database.read(listReceiptPhotos))];
  const photoNamesById = new Map(receipts.map(({ id, photoUri }) => [id, photoUri]));
  const referencedNames = new Set(photoNamesById.values());
  const storedNames = new Set(await photoStorage.listFileNames());
  return photos.filter(
    ({ fileName }) => referencedNames.has(fileName) && !storedNames.has(fileName),
  );
}

/** Merges a backup in one transaction. A failure leaves the records and photos as they were. */
export async function restoreBackup(
  dependencies: Dependencies,
  openedBackup: OpenedBackup,
  { beforeCommit, onProgress }: RestoreOptions = {},
): Promise<RestoreReport> {
  const { database, photoStorage } = dependencies;
  const photos = await listMissingPhotos(dependencies, openedBackup);
  try {
    // Photos go first: unlike a commit, writing them can be undone.
    for (const [index, photo] of photos.entries()) {
      await photoStorage.writePhoto(photo.fileName, await photo.readBytes());
      onProgress?.({ completedCount: index + 1, totalCount: photos.length });
    }
    const { additions, identicalCount, conflictCount } = await database.write(
      async (connection) => {
        const plan = planMerge(openedBackup.backup, await listStoredCollections(connection));
        await insertCollections(connection, plan.additions);
        await beforeCommit?.();
        return plan;
      },
    );
    const addedCounts = appendPhotoCount(countCollections(additions), photos.length);
    return { addedCounts, identicalCount, conflictCount };
  } catch (error) {
    await Promise.allSettled(photos.map(({ fileName }) => photoStorage.deletePhoto(fileName)));
    throw error;
  }
}
