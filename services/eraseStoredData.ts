import type { Database } from '@/types/database';
import type { Services } from '@/types/services';

import { resetTables } from './database/backupRepository';
import { removeAllStoredValues } from './storedValue';

export interface EraseDependencies extends Pick<
  Services,
  'fileTransfer' | 'keyValueStorage' | 'notifier' | 'photoStorage' | 'tokenStorage'
> {
  database: Database;
}

/** Removes everything that the app has stored. Safe to repeat after a failure. */
export async function eraseStoredData({
  database,
  fileTransfer,
  keyValueStorage,
  notifier,
  photoStorage,
  tokenStorage,
}: EraseDependencies): Promise<void> {
  // First, because a database write on a full disk needs the space that this frees.
  await fileTransfer.deleteTemporaryFiles();
  await fileTransfer.deleteImageCaches();
  await database.write(resetTables);
  await database.vacuum();
  for (const fileName of await photoStorage.listFileNames()) {
    await photoStorage.deletePhoto(fileName);
  }
  await tokenStorage.removeToken();
  await notifier.cancelAll();
  // Last, so that an interrupted run keeps the app lock, and the profile that leads to a retry.
  await removeAllStoredValues(keyValueStorage);
}
