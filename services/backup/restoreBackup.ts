import { SECRET_KEYS_EXCEPT_DATABASE } from '../../constants/secretKeys';
import { replaceDataset } from '../../database/replaceDataset';
import type { BackupContents, BackupSettings } from '../../types/backup';
import type { Services } from '../createServices';
import { runSynchronizationSteps } from '../synchronize';
import { writeBackupSettings } from './backupSettings';
import { createInstallationId, readBackupSettings, readBackupStatus, writeBackupStatus } from './backupState';

export type RestoreOptions = {
  /** When true, the local database cannot be opened, and a new one takes its place. */
  isRecovery?: boolean;
  /** Turns backup on with these settings after the restore. */
  backupSettings?: BackupSettings;
  onProgress?: (fraction: number) => void;
};

/** Creating a database clears the secure store, so the lock, backup and Premium items are written back. */
const recreateDatabase = async ({ database, secretStore }: Services): Promise<void> => {
  const secrets = await Promise.all(
    SECRET_KEYS_EXCEPT_DATABASE.map(async (key) => ({
      key,
      value: await secretStore.getSecret(key),
    })),
  );
  await database.erase();
  try {
    await database.open();
  } finally {
    for (const { key, value } of secrets) if (value !== null) await secretStore.setSecret(key, value);
  }
};

/** The stored files may be the only copy of what a restore replaces. A new installation id keeps them from pruning. */
const renewInstallationId = async (services: Services): Promise<void> => {
  if (!(await readBackupSettings(services))) return;
  const status = await readBackupStatus(services);
  await writeBackupStatus(services, { ...status, installationId: createInstallationId(services) });
};

/** Replaces all local data in one transaction and replans the reminders. Queued actions and backups wait. */
export const restoreBackup = (
  services: Services,
  { dataset }: BackupContents,
  { isRecovery = false, backupSettings, onProgress }: RestoreOptions = {},
): Promise<void> =>
  services.synchronizationQueue(async () => {
    await renewInstallationId(services);
    if (isRecovery) await recreateDatabase(services);
    await services.database.read((sql) => replaceDataset(sql, dataset, { onProgress }));

    // The restore has been committed, so a later failure must not be reported as its failure.
    if (backupSettings) {
      await writeBackupSettings(services, backupSettings).catch((error: unknown) =>
        services.log.record('writeBackupSettings.failed', error),
      );
    }
    services.events.emit('dataChanged');
    await runSynchronizationSteps(services);
  });
