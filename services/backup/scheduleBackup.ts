import { BACKUP_DEBOUNCE_MILLISECONDS } from '../../constants/backup';
import type { Services } from '../createServices';
import { isBackupDue, readBackupSettings, readBackupStatus, recordDataChange } from './backupState';
import { requestBackup } from './runBackup';
import { cancelScheduledBackup } from './runtime';

/** A synchronization step. It restarts the debounce timer when a backup is due, and never waits for an upload. */
export const scheduleBackup = async (services: Services): Promise<void> => {
  const change = await recordDataChange(services);
  if (!(await readBackupSettings(services))?.target) return;
  if (!isBackupDue(await readBackupStatus(services), change, services.clock.getNow())) return;
  // Timers stop in the background.
  if (services.lifecycle.getState() === 'background') return requestBackup(services);

  cancelScheduledBackup(services.backupRuntime);
  services.backupRuntime.debounceTimer = setTimeout(
    () => requestBackup(services),
    BACKUP_DEBOUNCE_MILLISECONDS,
  );
};
