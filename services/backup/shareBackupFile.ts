import { BACKUP_MIME_TYPE } from '../../constants/backup';
import { readDataset } from '../../database/dataset';
import { formatBackupFileName } from '../../domain/backup/fileName';
import type { Services } from '../createServices';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import { loadSyncCode } from './backupSettings';
import { createInstallationId } from './backupState';
import { createBackupBytes } from './createBackupBytes';

export const shareBackupFile = async (services: Services): Promise<void> => {
  const syncCode = await loadSyncCode(services);
  const createdAt = services.clock.getNow();
  const dataset = await services.database.read(readDataset);
  const bytes = await createBackupBytes(services, { createdAt, dataset }, syncCode);
  // With an id of its own, a file that the user saves into the backup directory is never pruned.
  const name = formatBackupFileName({ createdAt, installationId: createInstallationId(services) });
  const file = await services.fileStore.writeTemporaryFile(name, bytes);
  await runWithoutAutoLock(services, () => services.fileStore.shareFile(file, BACKUP_MIME_TYPE));
};
