import { readDataset } from '../../database/dataset';
import { selectRetainedTimes } from '../../domain/backup/retention';
import type { BackupErrorReason, BackupSettings, BackupStatus } from '../../types/backup';
import type { Services } from '../createServices';
import { readBackupSettings, readBackupStatus, recordDataChange, writeBackupStatus } from './backupState';
import { createBackupBytes } from './createBackupBytes';
import { getBackupErrorReason } from './getBackupErrorReason';
import { cancelScheduledBackup } from './runtime';

type BackupJob = { settings: BackupSettings; status: BackupStatus };

/** Returns null while backup is off. It stores the status, which gives a missing one a lasting installation id. */
const createBackupJob = (services: Services): Promise<BackupJob | null> =>
  services.synchronizationQueue(async () => {
    const settings = await readBackupSettings(services);
    if (!settings) return null;
    const status = await readBackupStatus(services);
    await writeBackupStatus(services, status);
    return { settings, status };
  });

/** Returns null without running `task` when backup was turned off or moved, or the data was erased or restored. */
const runWhileCurrent = <Result>(services: Services, job: BackupJob, task: () => Promise<Result>) =>
  services.synchronizationQueue(async () => {
    const isCurrent =
      JSON.stringify(await readBackupSettings(services)) === JSON.stringify(job.settings) &&
      (await readBackupStatus(services)).installationId === job.status.installationId;
    return isCurrent ? task() : null;
  });

/** Writes a new file, reads it back, records it, and only then deletes this installation's surplus files. */
const uploadBackup = async (services: Services, job: BackupJob) => {
  const { settings, status } = job;
  if (!settings.target) return;
  const { installationId } = status;
  const store = services.backupTargets.openStore(settings.target);
  const ownFiles = (await store.listBackups()).filter((file) => file.installationId === installationId);
  const storedTimes = ownFiles.map((file) => file.createdAt);

  // On the synchronization queue, the snapshot waits for a running restore or erase.
  const snapshot = await runWhileCurrent(services, job, async () => ({
    revision: (await recordDataChange(services)).revision,
    dataset: await services.database.read(readDataset),
  }));
  if (!snapshot) return;

  let createdAt = services.clock.getNow();
  // The time is part of the file name, and no file is ever overwritten.
  while (storedTimes.includes(createdAt)) createdAt += 1;
  const bytes = await createBackupBytes(
    services,
    { createdAt, dataset: snapshot.dataset },
    settings.syncCode,
  );
  await store.put({ installationId, createdAt, bytes });

  const intactTimes = status.verifiedTimes.filter((time) => storedTimes.includes(time));
  const verifiedTimes = [...selectRetainedTimes(intactTimes, createdAt), createdAt];
  const surplusFiles = await runWhileCurrent(services, job, async () => {
    const backedUpRevision = snapshot.revision;
    await writeBackupStatus(services, { installationId, verifiedTimes, backedUpRevision, failure: null });
    return ownFiles.filter((file) => !verifiedTimes.includes(file.createdAt));
  });
  for (const file of surplusFiles ?? []) {
    await store.delete(file).catch((error: unknown) => services.log.record('pruneBackup.failed', error));
  }
};

const attemptBackup = async (services: Services): Promise<BackupErrorReason | null> => {
  const job = await createBackupJob(services);
  if (!job) return null;
  const { status } = job;
  try {
    await uploadBackup(services, job);
    return null;
  } catch (error) {
    const failure = {
      reason: getBackupErrorReason(error),
      since: status.failure?.since ?? services.clock.getNow(),
    };
    await runWhileCurrent(services, job, () => {
      services.log.record('backup.failed', error);
      return writeBackupStatus(services, { ...status, failure });
    });
    return failure.reason;
  }
};

/** Backs up now. Returns the reason of a failure, which leaves the backup due, or null. */
export const runBackup = (services: Services): Promise<BackupErrorReason | null> => {
  const { backupRuntime, events } = services;
  cancelScheduledBackup(backupRuntime);
  return backupRuntime.uploadQueue(async () => {
    backupRuntime.isRunning = true;
    events.emit('statusChanged');
    try {
      return await attemptBackup(services);
    } finally {
      backupRuntime.isRunning = false;
      events.emit('statusChanged');
    }
  });
};

/** Starts a backup without waiting for it. */
export const requestBackup = (services: Services): void => {
  runBackup(services).catch((error: unknown) => services.log.record('backup.failed', error));
};
