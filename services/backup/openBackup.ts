import { BACKUP_SIZE_LIMITS, JSON_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from '@/constants/backup';
import { assertWithinLimit, BackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/format';
import type { Backup } from '@/types/backup';
import type { PickedFile } from '@/types/fileTransfer';
import { photoFileNameSchema } from '@/types/receipt';

import { isZipFile, listZipEntries, readZipEntry, type ZipEntry } from './zipReader';

export interface BackupPhoto {
  fileName: string;
  readBytes(): Promise<Uint8Array>;
}

export interface OpenedBackup {
  backup: Backup;
  /** The photos in the file that a Receipt references. A JSON export has none. */
  photos: BackupPhoto[];
}

function getPhotoFileName({ name }: ZipEntry): string {
  const fileName = name.slice(PHOTO_ENTRY_PREFIX.length);
  if (!name.startsWith(PHOTO_ENTRY_PREFIX) || !photoFileNameSchema.safeParse(fileName).success) {
    throw new BackupError({ kind: 'unexpectedEntry', entryName: name });
  }
  return fileName;
}

function assertEntrySize(entry: ZipEntry, limitBytes: number): void {
  assertWithinLimit(Math.max(entry.originalSize, entry.compressedSize), limitBytes, entry.name);
}

async function openArchive(file: PickedFile): Promise<OpenedBackup> {
  assertWithinLimit(file.sizeBytes, BACKUP_SIZE_LIMITS.archive);
  const entries = await listZipEntries(file);
  const jsonEntry = entries.find(({ name }) => name === JSON_ENTRY_NAME);
  if (jsonEntry === undefined) {
    throw new BackupError({ kind: 'missingEntry', entryName: JSON_ENTRY_NAME });
  }
  assertEntrySize(jsonEntry, BACKUP_SIZE_LIMITS.json);

  const photos = entries
    // Other ZIP tools add an entry for the directory itself.
    .filter((entry) => entry !== jsonEntry && entry.name !== PHOTO_ENTRY_PREFIX)
    .map((entry) => {
      const fileName = getPhotoFileName(entry);
      assertEntrySize(entry, BACKUP_SIZE_LIMITS.photo);
      return { fileName, readBytes: () => readZipEntry(file, entry) };
    });

  const backup = parseBackup(await readZipEntry(file, jsonEntry));
  const referencedNames = new Set(backup.receipts.map(({ photoUri }) => photoUri));
  return { backup, photos: photos.filter(({ fileName }) => referencedNames.has(fileName)) };
}

/** Validates a JSON export or a full backup, recognized by its content. Changes nothing. */
export async function openBackup(file: PickedFile): Promise<OpenedBackup> {
  if (await isZipFile(file)) {
    return openArchive(file);
  }
  assertWithinLimit(file.sizeBytes, BACKUP_SIZE_LIMITS.json);
  return { backup: parseBackup(await file.readBytes(0, file.sizeBytes)), photos: [] };
}
