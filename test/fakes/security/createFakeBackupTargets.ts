import { randomBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { createBackupStore, type BackupDirectory } from '../../../adapters/security/createBackupStore';
import { BackupError } from '../../../domain/backup/BackupError';
import { encryptBackup } from '../../../domain/backup/format';
import { assertFileByteLength, SALT_BYTE_LENGTH } from '../../../domain/backup/header';
import { encodeSyncCode, SYNC_SECRET_BYTE_LENGTH } from '../../../domain/backup/syncCode';
import type { BackupErrorReason, BackupTarget } from '../../../types/backup';
import type { BackupTargets } from '../../../types/dependencies/security';
import { createMemoryStorage } from '../core/createFakeStores';
import { createFakeCipher } from './createFakeCipher';

/** `anotherKey` answers every read with a backup made with another sync code. A reason fails every call. */
export type BackupBehavior = 'succeed' | 'anotherKey' | BackupErrorReason;

const createBackupWithAnotherKey = () =>
  encryptBackup(
    { createdAt: 0, dataset: { schemaVersion: 1, tables: {} } },
    {
      syncCode: encodeSyncCode(randomBytes(SYNC_SECRET_BYTE_LENGTH)),
      salt: randomBytes(SALT_BYTE_LENGTH),
      cipher: createFakeCipher(),
    },
  );

/** Every target leads to the same directory, which `storage` holds. */
export const createFakeBackupTargets = (storage = createMemoryStorage()) => {
  let behavior: BackupBehavior = 'succeed';

  const assertAvailable = () => {
    if (behavior !== 'succeed' && behavior !== 'anotherKey') throw new BackupError(behavior, 'simulated');
  };

  const directory: BackupDirectory = {
    listNames: async () => {
      assertAvailable();
      return storage.listKeys();
    },
    readFile: async (name) => {
      assertAvailable();
      if (behavior === 'anotherKey') return createBackupWithAnotherKey();
      const encodedBytes = storage.getItem(name);
      if (encodedBytes === null) throw new BackupError('fileMissing', `name=${name}`);
      const bytes = base64.decode(encodedBytes);
      assertFileByteLength(bytes.length);
      return bytes;
    },
    writeFile: async (name, bytes) => {
      assertAvailable();
      if (storage.getItem(name) !== null) throw new Error(`A file with name=${name} already exists`);
      storage.setItem(name, base64.encode(bytes));
    },
    deleteFile: async (name) => {
      assertAvailable();
      storage.removeItem(name);
    },
  };

  const backupTargets: BackupTargets = {
    platformKind: 'iCloud',
    choosePlatformTarget: async (): Promise<BackupTarget> => ({ kind: 'iCloud' }),
    openStore: () => createBackupStore(directory),
  };

  return {
    ...backupTargets,
    directory,
    getBehavior: () => behavior,
    setBehavior: (nextBehavior: BackupBehavior) => void (behavior = nextBehavior),
    listNames: storage.listKeys,
  };
};
