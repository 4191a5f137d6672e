import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { BACKUP_SIZE_LIMITS, JSON_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from '@/constants/backup';
import type { Entitlement } from '@/contract/entitlement';
import { assertWithinLimit } from '@/domain/backup/backupError';
import { serializeBackup } from '@/domain/backup/format';
import { listCollections } from '@/services/database/backupRepository';
import type { BackupDependencies, PhotoProgress } from '@/types/backup';
import type { ChunkWriter } from '@/types/fileTransfer';
import type { PhotoStorage } from '@/types/photoStorage';
import type { Profile } from '@/types/profile';
import type { Receipt } from '@/types/receipt';
import { formatLocalDate } from '@/utils/dates';

export type ExportFormat = 'zip' | 'json';

const FILE_TYPES: Record<ExportFormat, { baseName: string; mimeType: string }> = {
  zip: { baseName: 'leeward-backup', mimeType: 'application/zip' },
  json: { baseName: 'leeward-entries', mimeType: 'application/json' },
};

interface ExportOptions {
  format: ExportFormat;
  profile: Profile;
  entitlement: Entitlement | null;
  now: Date;
  /** After an abort the export rejects, and the share sheet does not open. */
  signal?: AbortSignal;
  onProgress?: (progress: PhotoProgress) => void;
}

// React Native's AbortSignal has no throwIfAborted.
function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('Export aborted by signal');
  }
}

function createZipStream(writeChunk: ChunkWriter): Zip {
  let sizeBytes = 0;
  return new Zip((error, chunk) => {
    if (error !== null) {
      throw error;
    }
    sizeBytes += chunk.length;
    assertWithinLimit(sizeBytes, BACKUP_SIZE_LIMITS.archive);
    writeChunk(chunk);
  });
}

function addEntry(zip: Zip, entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
  zip.add(entry);
  entry.push(bytes, true);
}

/** Holds one photo in memory at a time. A Receipt whose file is missing keeps its text. */
async function addPhotos(
  zip: Zip,
  photoStorage: PhotoStorage,
  receipts: Receipt[],
  { signal, onProgress }: ExportOptions,
): Promise<void> {
  const referencedNames = new Set(receipts.map(({ photoUri }) => photoUri));
  const storedNames = await photoStorage.listFileNames();
  const fileNames = storedNames.filter((fileName) => referencedNames.has(fileName));

  for (const [index, fileName] of fileNames.entries()) {
    assertNotAborted(signal);
    const entryName = PHOTO_ENTRY_PREFIX + fileName;
    const bytes = await photoStorage.readPhoto(fileName);
    assertWithinLimit(bytes.length, BACKUP_SIZE_LIMITS.photo, entryName);
    addEntry(zip, new ZipPassThrough(entryName), bytes);
    onProgress?.({ completedCount: index + 1, totalCount: fileNames.length });
  }
}

/** Writes the file and opens the share sheet. Rejects a file that would be too large to import. */
export async function exportBackup(
  { database, fileTransfer, photoStorage }: BackupDependencies,
  options: ExportOptions,
): Promise<void> {
  const { format, profile, entitlement, now, signal } = options;
  const { baseName, mimeType } = FILE_TYPES[format];
  const collections = await database.read(listCollections);
  const backup = { exportedAt: now.toISOString(), profile, ...collections };
  const jsonBytes = serializeBackup(backup, entitlement);
  assertWithinLimit(jsonBytes.length, BACKUP_SIZE_LIMITS.json);

  await fileTransfer.shareStreamedFile({
    fileName: `${baseName}-${formatLocalDate(now)}.${format}`,
    mimeType,
    async writeContent(writeChunk) {
      if (format === 'json') {
        writeChunk(jsonBytes);
      } else {
        const zip = createZipStream(writeChunk);
        addEntry(zip, new ZipDeflate(JSON_ENTRY_NAME, { level: 1 }), jsonBytes);
        await addPhotos(zip, photoStorage, collections.receipts, options);
        zip.end();
      }
      assertNotAborted(signal);
    },
  });
}
