import { NewerSchemaError } from '../../database/errors';
import { SCHEMA_VERSION } from '../../database/migrations';
import { validateDataset } from '../../database/replaceDataset';
import { BackupError } from '../../domain/backup/BackupError';
import { decryptBackup } from '../../domain/backup/format';
import { assertFileByteLength, readHeader } from '../../domain/backup/header';
import type { BackupContents, BackupFile, BackupTarget } from '../../types/backup';
import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { isStorageFullError } from '../isStorageFullError';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import { readBackupStatus, readDataChange } from './backupState';
import { yieldToUi } from '../yieldToUi';

export type OpenedBackup = { contents: BackupContents; localChangedAt: Instant | null };

export type OpenOptions = {
  syncCode: string;
  /** When true, the local database cannot be opened, so only the structure of the backup is checked. */
  isRecovery?: boolean;
  /** Decryption reports the first half, and validation the second. */
  onProgress?: (fraction: number) => void;
};

export type ListedBackup = BackupFile & { isFromThisInstallation: boolean };

export const listBackups = async (services: Services, target: BackupTarget): Promise<ListedBackup[]> => {
  const { installationId } = await readBackupStatus(services);
  const files = await services.backupTargets.openStore(target).listBackups();
  return files.map((file) => ({ ...file, isFromThisInstallation: file.installationId === installationId }));
};

/** Rejects for a file that no sync code can open. */
export const downloadBackup = async (
  services: Services,
  target: BackupTarget,
  file: BackupFile,
): Promise<Uint8Array> => {
  const bytes = await services.backupTargets.openStore(target).get(file);
  readHeader(bytes);
  return bytes;
};

/** Returns null when the user cancels, and rejects for a file that no sync code can open. */
export const pickBackupFile = async (services: Services): Promise<Uint8Array | null> => {
  const { fileStore } = services;
  // No platform knows a media type for the extension.
  const file = await runWithoutAutoLock(services, () => fileStore.pickFile(['*/*']));
  if (!file) return null;
  try {
    assertFileByteLength(file.byteLength);
    const bytes = await fileStore.readBytes(file);
    readHeader(bytes);
    return bytes;
  } finally {
    await fileStore.deleteFile(file);
  }
};

const validateContents = async (
  services: Services,
  { dataset }: BackupContents,
  onProgress: (fraction: number) => void,
): Promise<void> => {
  try {
    await services.database.read((sql) => validateDataset(sql, dataset, { onProgress }));
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    throw new BackupError('damaged', `schemaVersion=${dataset.schemaVersion}`, error);
  }
};

/** Decrypts and validates a backup. It changes nothing. */
export const openBackup = async (
  services: Services,
  bytes: Uint8Array,
  { syncCode, isRecovery = false, onProgress }: OpenOptions,
): Promise<OpenedBackup> => {
  const contents = await decryptBackup(bytes, {
    syncCode,
    cipher: services.cipher,
    onChunk: (fraction) => {
      onProgress?.(fraction / 2);
      return yieldToUi(services);
    },
  });
  const { schemaVersion } = contents.dataset;
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);

  if (!isRecovery) await validateContents(services, contents, (fraction) => onProgress?.((1 + fraction) / 2));
  return { contents, localChangedAt: (await readDataChange(services)).changedAt };
};
