import { strToU8 } from 'fflate';
import type { FileStore, StoredFile } from '../../../types/files';

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export const createFakeFileStore = () => {
  const bytesByUri = new Map<string, Uint8Array>();
  const sharedFiles: SharedFile[] = [];
  let nextPick: { name: string; contents: Uint8Array | string } | null = null;
  let fileCount = 0;

  const readBytes = async ({ uri }: StoredFile) => {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file at uri=${uri}`);
    return bytes;
  };

  const fileStore: FileStore = {
    pickFile: async () => {
      const pick = nextPick;
      nextPick = null;
      return pick && fileStore.writeTemporaryFile(pick.name, pick.contents);
    },
    readBytes,
    readByteRange: async (file, offset, byteLength) =>
      (await readBytes(file)).slice(offset, offset + byteLength),
    writeTemporaryFile: async (name, contents) => {
      const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
      const uri = `memory://${++fileCount}/${name}`;
      bytesByUri.set(uri, bytes);
      return { uri, name, byteLength: bytes.length };
    },
    shareFile: async (file, mimeType) =>
      void sharedFiles.push({ name: file.name, mimeType, bytes: await readBytes(file) }),
    deleteFile: async ({ uri }) => void bytesByUri.delete(uri),
    clearTemporaryFiles: async () => bytesByUri.clear(),
  };

  return {
    ...fileStore,
    sharedFiles,
    /** Sets the file that the next `pickFile` returns. Without it, the pick is cancelled. */
    setNextPick: (name: string, contents: Uint8Array | string) => void (nextPick = { name, contents }),
    listUris: () => [...bytesByUri.keys()],
  };
};
