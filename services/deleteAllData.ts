import { SECRET_KEYS_EXCEPT_DATABASE } from '../constants/secretKeys';
import { deleteStoredBackups } from './backup/deleteStoredBackups';
import { cancelScheduledBackup } from './backup/runtime';
import type { Services } from './createServices';
import { applyLockSettings } from './lock/lockSettings';
import { loadPreferences } from './preferences';
import { clearReminders } from './reminders/clearReminders';
import { clearSnapshots } from './widgets/clearSnapshots';

const CLEANUP_STEPS: Record<string, (services: Services) => Promise<void>> = {
  clearReminders,
  clearSnapshots,
  clearSecrets: async ({ secretStore }) => {
    for (const key of SECRET_KEYS_EXCEPT_DATABASE) await secretStore.deleteSecret(key);
  },
  clearFiles: ({ fileStore }) => fileStore.clearTemporaryFiles(),
  clearLog: ({ log }) => log.clear(),
  clearSettings: ({ keyValueStore }) => keyValueStore.clear(),
  loadPreferences,
};

const deleteLocalData = (services: Services): Promise<void> =>
  services.synchronizationQueue(async () => {
    // The database goes before the PIN, so an interruption never leaves data without its lock.
    await services.database.erase();
    cancelScheduledBackup(services.backupRuntime);
    services.backupRuntime.hasUnrecordedChange = false;
    services.lockRuntime.drafts.clear();

    const failures = new Map<string, unknown>();
    for (const [stepName, runStep] of Object.entries(CLEANUP_STEPS)) {
      await runStep(services).catch((error: unknown) => failures.set(stepName, error));
    }
    await applyLockSettings(services, null);

    failures.forEach((error, stepName) => services.log.record(`${stepName}.failed`, error));
    // A synchronization with the empty database removes the reminders and widget data that remain.
    if (failures.size > 0) services.events.emit('dataChanged');
  });

/**
 * Deletes everything that the app stores on this phone, which returns it to onboarding.
 * With `includesBackups`, the stored backups go first, and a failure there leaves the phone unchanged.
 */
export const deleteAllData = (services: Services, { includesBackups = false } = {}): Promise<void> => {
  if (!includesBackups) return deleteLocalData(services);
  return services.backupRuntime.uploadQueue(async () => {
    await deleteStoredBackups(services);
    await deleteLocalData(services);
  });
};
