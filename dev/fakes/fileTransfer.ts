import type { FileTransfer, StreamedFile } from '@/types/fileTransfer';
import { concatBytes } from '@/utils/bytes';
import { createStore } from 'zustand';

import type { Fake } from './fake';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** Null for a streamed file. */
  text: string | null;
}

interface FakeFileTransferState {
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: SharedFile[];
  /** The content of each copy in the app's cache. */
  temporaryFiles: Uint8Array[];
  imageCacheFiles: Uint8Array[];
  /** The content of the file that the user picks. Null cancels the picker. */
  fileToPick: Uint8Array | null;
  isDiskFull: boolean;
}

export type FakeFileTransfer = Fake<FileTransfer, FakeFileTransferState>;

export function createFakeFileTransfer(): FakeFileTransfer {
  const state = createStore<FakeFileTransferState>()(() => ({
    sharedFiles: [],
    temporaryFiles: [],
    imageCacheFiles: [],
    fileToPick: null,
    isDiskFull: false,
  }));
  const { getState, setState } = state;

  function addTemporaryFile(bytes: Uint8Array): void {
    if (getState().isDiskFull) {
      throw new Error('Simulated write failure: isDiskFull is true');
    }
    setState({ temporaryFiles: [...getState().temporaryFiles, bytes] });
  }

  async function shareFile(file: SharedFile): Promise<void> {
    addTemporaryFile(file.bytes);
    setState({ sharedFiles: [...getState().sharedFiles, file] });
  }

  return {
    state,
    shareTextFile: (file) => shareFile({ ...file, bytes: new TextEncoder().encode(file.text) }),
    async shareStreamedFile({ fileName, mimeType, writeContent }: StreamedFile) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => chunks.push(chunk));
      await shareFile({ fileName, mimeType, bytes: concatBytes(chunks), text: null });
    },
    async pickFile() {
      const bytes = getState().fileToPick?.slice();
      if (bytes === undefined) {
        return null;
      }
      addTemporaryFile(bytes);
      return {
        sizeBytes: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        deleteCopy: async () =>
          setState({ temporaryFiles: getState().temporaryFiles.filter((copy) => copy !== bytes) }),
      };
    },
    deleteTemporaryFiles: async () => setState({ temporaryFiles: [] }),
    deleteImageCaches: async () => setState({ imageCacheFiles: [] }),
  };
}
