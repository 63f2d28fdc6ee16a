import { MILLISECONDS_PER_WEEK } from '../../constants/time';
import type { BackupErrorReason, BackupTarget } from '../../types/backup';
import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { isBackupDue, readBackupSettings, readBackupStatus, readDataChange } from './backupState';

export type BackupOverview = {
  target: BackupTarget | null;
  lastBackupAt: Instant | null;
  state: 'upToDate' | 'queued' | 'running';
  failureReason: BackupErrorReason | null;
  isFailingForWeek: boolean;
};

/** Returns null while backup is off. */
export const loadBackupOverview = async (services: Services): Promise<BackupOverview | null> => {
  const settings = await readBackupSettings(services);
  if (!settings) return null;
  const { isRunning, hasUnrecordedChange } = services.backupRuntime;
  const now = services.clock.getNow();
  const status = await readBackupStatus(services);
  const isQueued = hasUnrecordedChange || isBackupDue(status, await readDataChange(services), now);
  const idleState = isQueued ? 'queued' : 'upToDate';
  return {
    target: settings.target,
    lastBackupAt: (settings.target && status.verifiedTimes.at(-1)) ?? null,
    state: isRunning ? 'running' : idleState,
    failureReason: status.failure?.reason ?? null,
    isFailingForWeek: status.failure !== null && now - status.failure.since >= MILLISECONDS_PER_WEEK,
  };
};
