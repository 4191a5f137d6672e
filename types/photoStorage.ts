/** The private directory that holds Receipt photos, addressed by file name. */
export interface PhotoStorage {
  /** Returns a URI that an image can load, or null when the file is missing. */
  getUri(fileName: string): string | null;
  listFileNames(): Promise<string[]>;
  readPhoto(fileName: string): Promise<Uint8Array>;
  writePhoto(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto(fileName: string): Promise<void>;
}
