export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export type ChunkWriter = (chunk: Uint8Array) => void;

export interface StreamedFile {
  fileName: string;
  mimeType: string;
  /** Calls `writeChunk` for each chunk in order. When it rejects, nothing is shared. */
  writeContent(writeChunk: ChunkWriter): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. The user's file is never changed. */
  deleteCopy(): Promise<void>;
}

/**
 * The system share sheet and file picker. Sharing resolves alike whether the user saves or
 * cancels, so no caller may announce that a file was saved.
 */
export interface FileTransfer {
  shareTextFile(file: TextFile): Promise<void>;
  shareStreamedFile(file: StreamedFile): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copy of every shared and picked file. */
  deleteTemporaryFiles(): Promise<void>;
  /**
   * Deletes the copies that an interrupted photo pick left behind. Do not call it at launch, when
   * Android may still deliver a pending pick.
   */
  deleteImageCaches(): Promise<void>;
}
