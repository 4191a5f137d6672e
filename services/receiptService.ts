import { getEditFormId } from '@/domain/receipt';
import type { Database, SqlOperation } from '@/types/database';
import type { ReceiptSaveResult, ReceiptSubmission } from '@/types/receiptForm';
import type { Services } from '@/types/services';

import { findReceipt, listPhotoFileNames, upsertReceipt } from './database/receiptRepository';
import { deleteRow } from './database/rows';
import { deleteUnsavedForm } from './database/unsavedFormRepository';

interface Dependencies extends Pick<Services, 'generateId' | 'photoStorage'> {
  database: Database;
}

/** Keeps the receipts table and the photo files consistent. */
export interface ReceiptService {
  saveReceipt: (submission: ReceiptSubmission) => Promise<ReceiptSaveResult>;
  deleteReceipt: (id: string) => Promise<void>;
  /**
   * Deletes the files that a killed process or a failed deletion left. Call it only at launch: a
   * save or a restore writes its files before its rows.
   */
  deleteOrphanedPhotos: () => Promise<void>;
}

export function createReceiptService({
  database,
  generateId,
  photoStorage,
}: Dependencies): ReceiptService {
  async function deleteUnreferencedPhotos(fileNames: string[]): Promise<void> {
    const referencedNames = new Set(await database.read(listPhotoFileNames));
    const unreferencedNames = fileNames.filter((fileName) => !referencedNames.has(fileName));
    await Promise.all(unreferencedNames.map((fileName) => photoStorage.deletePhoto(fileName)));
  }

  /** Never rejects, because deleteOrphanedPhotos repeats a failed deletion. */
  async function releasePhoto(fileName: string | null): Promise<void> {
    if (fileName !== null) {
      await Promise.allSettled([deleteUnreferencedPhotos([fileName])]);
    }
  }

  /** Resolves to the new file's name, or to null when the write fails. */
  async function tryWritePhoto(bytes: Uint8Array): Promise<string | null> {
    const fileName = `${generateId()}.jpg`;
    try {
      await photoStorage.writePhoto(fileName, bytes);
      return fileName;
    } catch {
      // A full disk can leave a partial file.
      await releasePhoto(fileName);
      return null;
    }
  }

  /** Runs operation, then releases the photo that the receipt with id had before. */
  async function changeReceipt(id: string, operation: SqlOperation<void>): Promise<void> {
    const previousReceipt = await database.read((connection) => findReceipt(connection, id));
    await database.write(operation);
    await releasePhoto(previousReceipt?.photoUri ?? null);
  }

  return {
    async saveReceipt({ formId, receipt, pickedPhoto }) {
      const newFileName = pickedPhoto === null ? null : await tryWritePhoto(pickedPhoto.bytes);
      const photoUri = newFileName ?? receipt.photoUri;
      try {
        await changeReceipt(receipt.id, async (connection) => {
          await upsertReceipt(connection, { ...receipt, photoUri });
          await deleteUnsavedForm(connection, formId);
        });
      } catch (error) {
        await releasePhoto(newFileName);
        throw error;
      }
      return pickedPhoto !== null && newFileName === null ? 'savedWithoutPhoto' : 'saved';
    },

    deleteReceipt: (id) =>
      changeReceipt(id, async (connection) => {
        await deleteRow(connection, 'receipts', id);
        await deleteUnsavedForm(connection, getEditFormId(id));
      }),

    deleteOrphanedPhotos: async () => deleteUnreferencedPhotos(await photoStorage.listFileNames()),
  };
}
