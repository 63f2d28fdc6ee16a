import { startBackup } from './backup/startBackup';
import type { Services } from './createServices';
import { applyLockSettings, readLockSettings } from './lock/lockSettings';
import { startLock } from './lock/startLock';
import { loadPreferences } from './preferences';
import { startPremium } from './premium/startPremium';
import { startReminders } from './reminders/startReminders';
import { createSynchronizationTrigger } from './synchronize';

/**
 * Opens the database and starts the background work of the foreground app.
 * Rejects, with nothing written, when the database or the lock state cannot be read; it can then be called again.
 */
export const startServices = async (services: Services): Promise<void> => {
  const logFailure = (stepName: string) => (error: unknown) =>
    services.log.record(`${stepName}.failed`, error);

  await loadPreferences(services).catch(logFailure('loadPreferences'));
  await services.database.open();
  if (services.startup.isComplete) {
    // Android mounts the app again when it recreates the activity. Only the new window needs protecting.
    await applyLockSettings(services, await readLockSettings(services));
    return;
  }
  await startLock(services);
  services.startup.isComplete = true;

  await services.fileStore.clearTemporaryFiles().catch(logFailure('clearTemporaryFiles'));
  for (const [stepName, start] of Object.entries({
    startReminders,
    startPremium,
    startBackup,
  })) {
    await start(services).catch(logFailure(stepName));
  }

  const requestSynchronization = createSynchronizationTrigger(services);
  services.events.subscribe('dataChanged', requestSynchronization);
  services.lifecycle.subscribe((state) => {
    if (state !== 'active') return;
    loadPreferences(services).catch(logFailure('loadPreferences')).finally(requestSynchronization);
  });
  requestSynchronization();
};
