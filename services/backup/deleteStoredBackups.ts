import { isHeaderOfSyncCode, HEADER_BYTE_LENGTH } from '../../domain/backup/header';
import type { Services } from '../createServices';
import { readBackupSettings, readBackupStatus } from './backupState';

/**
 * Deletes this installation's files and every other file that its sync code opens, such as an earlier phone's.
 * Files of other people at the same target stay. It must run on the upload queue.
 */
export const deleteStoredBackups = async (services: Services): Promise<void> => {
  const settings = await readBackupSettings(services);
  if (!settings?.target) return;
  const { installationId } = await readBackupStatus(services);
  const store = services.backupTargets.openStore(settings.target);

  const ownFiles = [];
  for (const file of await store.listBackups()) {
    const isOwnFile =
      file.installationId === installationId ||
      isHeaderOfSyncCode((await store.get(file)).subarray(0, HEADER_BYTE_LENGTH), settings.syncCode);
    if (isOwnFile) ownFiles.push(file);
  }
  // The newest goes last, so a failure in between leaves the most useful copy.
  for (const file of ownFiles.reverse()) await store.delete(file);
};
