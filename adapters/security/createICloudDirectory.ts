import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import { BACKUP_MIME_TYPE, BACKUP_TIMEOUT_MILLISECONDS } from '../../constants/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertFileByteLength } from '../../domain/backup/header';
import { waitMilliseconds } from '../../utils/waitMilliseconds';
import type { BackupDirectory } from './createBackupStore';

const POLL_INTERVAL_MILLISECONDS = 500;

/** iCloud lists a file that is not downloaded as `.name.icloud`. */
const toPlaceholderName = (name: string): string => `.${name}.icloud`;
const fromPlaceholderName = (name: string): string => name.replace(/^\.(.+)\.icloud$/, '$1');

/** The library transfers binary data only through local files, and takes paths instead of URIs. */
const runWithTransferFile = async <Result>(transfer: (file: File, path: string) => Promise<Result>) => {
  const file = new File(Paths.cache, randomUUID());
  try {
    return await transfer(file, decodeURIComponent(new URL(file.uri).pathname));
  } finally {
    if (file.exists) file.delete();
  }
};

const waitForDownload = async (storage: CloudStorage, name: string): Promise<void> => {
  if (await storage.exists(name)) return;
  if (!(await storage.exists(toPlaceholderName(name)))) throw new BackupError('fileMissing', `name=${name}`);
  await storage.triggerSync(name);
  for (let elapsed = 0; elapsed < BACKUP_TIMEOUT_MILLISECONDS; elapsed += POLL_INTERVAL_MILLISECONDS) {
    await waitMilliseconds(POLL_INTERVAL_MILLISECONDS);
    if (await storage.exists(name)) return;
  }
  throw new BackupError('timeout', `name=${name}`);
};

/** The app data scope is not shown in the Files app. A write is local, and iOS uploads it afterwards. */
export const createICloudDirectory = (): BackupDirectory => {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });

  const assertAvailable = async () => {
    if (!(await storage.isCloudAvailable())) throw new BackupError('iCloudUnavailable', 'no identity token');
  };

  return {
    listNames: async () => {
      await assertAvailable();
      return (await storage.readdir('/')).map(fromPlaceholderName);
    },
    readFile: async (name) => {
      await assertAvailable();
      await waitForDownload(storage, name);
      assertFileByteLength((await storage.stat(name)).size);
      return runWithTransferFile(async (file, path) => {
        await storage.downloadFile(name, path);
        return file.bytes();
      });
    },
    writeFile: async (name, bytes) => {
      await assertAvailable();
      await runWithTransferFile((file, path) => {
        file.write(bytes);
        return storage.uploadFile(name, path, { mimeType: BACKUP_MIME_TYPE });
      });
    },
    deleteFile: async (name) => {
      await assertAvailable();
      for (const storedName of [name, toPlaceholderName(name)]) {
        if (await storage.exists(storedName)) await storage.unlink(storedName);
      }
    },
  };
};
