import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from '@/types/fileTransfer';

// The cache directories of expo-image-picker and expo-image-manipulator on both platforms.
const IMAGE_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'transfer');
}

/** Each file has its own directory, since a receiving app may still be reading an earlier one. */
function prepareTemporaryFile(fileName: string): File {
  const directory = new Directory(getTransferDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const fileTransfer: FileTransfer = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareTemporaryFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareStreamedFile({ fileName, mimeType, writeContent }) {
    const file = prepareTemporaryFile(fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } catch (error) {
      file.delete();
      throw error;
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No MIME filter: file providers often report the wrong type for JSON.
    const { result: source } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (source === null) {
      return null;
    }
    // iOS returns a temporary copy. Android returns the user's own file, as a content URI.
    const isTemporaryCopy = Platform.OS === 'ios';
    const copy = prepareTemporaryFile('picked');
    await (isTemporaryCopy ? source.move(copy) : source.copy(copy));
    return {
      sizeBytes: copy.size,
      async readBytes(offset, length) {
        // File handles are synchronous. The timer lets progress render and SOS respond in between.
        await new Promise((resolve) => setTimeout(resolve));
        return readRange(copy, offset, length);
      },
      deleteCopy: async () => deleteIfPresent(copy),
    };
  },

  deleteTemporaryFiles: async () => deleteIfPresent(getTransferDirectory()),

  async deleteImageCaches() {
    for (const directoryName of IMAGE_CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, directoryName));
    }
  },
};
