import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import { MEGABYTE } from '@/constants/backup';
import { BackupError } from '@/domain/backup/backupError';
import type { PickedFile } from '@/types/fileTransfer';

// fflate's own readers do not fit a backup. unzipSync needs the whole archive in memory, and Unzip
// ends a streamed entry at the first bytes that resemble a ZIP header, which a photo can contain.
// This file locates entries through the central directory and leaves decompression to fflate.

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 50 * MEGABYTE;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
const FLAG_ENCRYPTED = 1;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  compressedSize: number;
  originalSize: number;
  headerOffset: number;
}

/** ZIP integers are little-endian. A field past the end of bytes means that the file is corrupt. */
function readInteger(bytes: Uint8Array, offset: number, length: 2 | 4): number {
  if (offset + length > bytes.length) {
    throw new BackupError({ kind: 'corrupt' });
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return length === 2 ? view.getUint16(offset, true) : view.getUint32(offset, true);
}

export async function isZipFile(file: PickedFile): Promise<boolean> {
  const bytes = await file.readBytes(0, 4);
  return bytes.length === 4 && readInteger(bytes, 0, 4) === LOCAL_HEADER.signature;
}

async function readEndRecord(file: PickedFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.sizeBytes, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await file.readBytes(file.sizeBytes - tailLength, tailLength);
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) {
      return tail.subarray(offset);
    }
  }
  throw new BackupError({ kind: 'corrupt' });
}

export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const directoryLength = readInteger(endRecord, 12, 4);
  const directoryOffset = readInteger(endRecord, 16, 4);
  if (directoryLength > Math.min(MAX_DIRECTORY_LENGTH, file.sizeBytes - directoryOffset)) {
    throw new BackupError({ kind: 'corrupt' });
  }

  const entries: ZipEntry[] = [];
  let bytes = await file.readBytes(directoryOffset, directoryLength);
  while (bytes.length > 0) {
    const nameEnd = DIRECTORY_HEADER.length + readInteger(bytes, 28, 2);
    const extraLength = readInteger(bytes, 30, 2);
    const commentLength = readInteger(bytes, 32, 2);
    const headerEnd = nameEnd + extraLength + commentLength;
    if (readInteger(bytes, 0, 4) !== DIRECTORY_HEADER.signature || headerEnd > bytes.length) {
      throw new BackupError({ kind: 'corrupt' });
    }
    entries.push({
      name: strFromU8(bytes.subarray(DIRECTORY_HEADER.length, nameEnd)),
      isEncrypted: (readInteger(bytes, 8, 2) & FLAG_ENCRYPTED) !== 0,
      method: readInteger(bytes, 10, 2),
      crc: readInteger(bytes, 16, 4),
      compressedSize: readInteger(bytes, 20, 4),
      originalSize: readInteger(bytes, 24, 4),
      headerOffset: readInteger(bytes, 42, 4),
    });
    bytes = bytes.subarray(headerEnd);
  }
  return entries;
}

/** Returns the unsigned CRC-32 of bytes, which fflate exposes only on a ZIP input stream. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateEntry(data: Uint8Array, { name, originalSize }: ZipEntry): Uint8Array {
  try {
    // A fixed output buffer bounds the memory of an entry that understates its size.
    return inflateSync(data, { out: new Uint8Array(originalSize) });
  } catch {
    throw new BackupError({ kind: 'corruptEntry', entryName: name });
  }
}

/** Allocates the sizes that entry declares, so check them against a limit first. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATED].includes(entry.method)) {
    throw new BackupError({ kind: 'unsupportedEntry', entryName: entry.name });
  }
  const header = await file.readBytes(entry.headerOffset, LOCAL_HEADER.length);
  const nameLength = readInteger(header, 26, 2);
  const extraLength = readInteger(header, 28, 2);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + nameLength + extraLength;

  const data = await file.readBytes(dataOffset, entry.compressedSize);
  const bytes = entry.method === METHOD_STORED ? data : inflateEntry(data, entry);
  if (computeCrc(bytes) !== entry.crc) {
    throw new BackupError({ kind: 'corruptEntry', entryName: entry.name });
  }
  return bytes;
}
