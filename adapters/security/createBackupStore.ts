import { BackupError } from '../../domain/backup/BackupError';
import { formatBackupFileName, parseBackupFileName } from '../../domain/backup/fileName';
import type { BackupStore } from '../../types/dependencies/security';

/** The file operations of one target. Known failures reject with a BackupError. */
export interface BackupDirectory {
  listNames(): Promise<string[]>;
  /** Rejects, without loading it, when the file is larger than MAX_BACKUP_FILE_BYTE_LENGTH. */
  readFile(name: string): Promise<Uint8Array>;
  /** `name` does not exist yet. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

const areBytesEqual = (first: Uint8Array, second: Uint8Array): boolean =>
  first.length === second.length && first.every((byte, index) => byte === second[index]);

export const createBackupStore = (directory: BackupDirectory): BackupStore => {
  const listBackups = async () =>
    (await directory.listNames())
      .flatMap((name) => parseBackupFileName(name) ?? [])
      .sort((first, second) => second.createdAt - first.createdAt);

  return {
    put: async (blob) => {
      const name = formatBackupFileName(blob);
      await directory.writeFile(name, blob.bytes);
      const storedBytes = await directory.readFile(name);
      if (areBytesEqual(storedBytes, blob.bytes)) return;
      await directory.deleteFile(name);
      throw new BackupError(
        'verificationFailed',
        `expectedByteLength=${blob.bytes.length}, actualByteLength=${storedBytes.length}`,
      );
    },
    get: (file) => directory.readFile(formatBackupFileName(file)),
    listBackups,
    lastBackupAt: async () => (await listBackups())[0]?.createdAt ?? null,
    delete: (file) => directory.deleteFile(formatBackupFileName(file)),
  };
};
