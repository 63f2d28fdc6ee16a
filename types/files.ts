export type StoredFile = { uri: string; name: string; byteLength: number };

/** Files in the app's cache: copies of what the user picked, and what the app is about to share. */
export interface FileStore {
  /** Opens the system picker. Returns null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<StoredFile | null>;
  readBytes(file: StoredFile): Promise<Uint8Array>;
  /** Returns fewer than `byteLength` bytes at the end of the file. */
  readByteRange(file: StoredFile, offset: number, byteLength: number): Promise<Uint8Array>;
  /** A string is written as UTF-8. */
  writeTemporaryFile(name: string, contents: Uint8Array | string): Promise<StoredFile>;
  /** Also resolves when the user cancels. The receiver may read the file later. */
  shareFile(file: StoredFile, mimeType: string): Promise<void>;
  deleteFile(file: StoredFile): Promise<void>;
  /** Deletes every picked, printed and written file. */
  clearTemporaryFiles(): Promise<void>;
}
