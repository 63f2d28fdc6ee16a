import { MILLISECONDS_PER_DAY } from '../../constants/time';
import type { BackupSettings, BackupStatus, DataChange } from '../../types/backup';
import type { Instant } from '../../types/time';
import type { Services } from '../createServices';
import { readJsonSecret } from '../jsonSecrets';

// Every write in this file must run on the synchronization queue.
const STATUS_KEY = 'backupStatus';
const DATA_CHANGE_KEY = 'dataChange';
const INSTALLATION_ID_LENGTH = 12;

const readJsonItem = async <Value>({ keyValueStore }: Services, key: string): Promise<Value | null> =>
  JSON.parse((await keyValueStore.getItem(key)) ?? 'null') as Value | null;

/** Returns null while backup is off. */
export const readBackupSettings = (services: Services): Promise<BackupSettings | null> =>
  readJsonSecret(services, 'backupSettings');

export const createInstallationId = (services: Services): string =>
  services.createId().slice(0, INSTALLATION_ID_LENGTH);

export const createBackupStatus = (services: Services): BackupStatus => ({
  installationId: createInstallationId(services),
  verifiedTimes: [],
  backedUpRevision: null,
  failure: null,
});

export const readBackupStatus = async (services: Services): Promise<BackupStatus> =>
  (await readJsonItem<BackupStatus>(services, STATUS_KEY)) ?? createBackupStatus(services);

export const writeBackupStatus = ({ keyValueStore }: Services, status: BackupStatus): Promise<void> =>
  keyValueStore.setItem(STATUS_KEY, JSON.stringify(status));

export const deleteBackupStatus = ({ keyValueStore }: Services): Promise<void> =>
  keyValueStore.removeItem(STATUS_KEY);

export const readDataChange = async (services: Services): Promise<DataChange> =>
  (await readJsonItem<DataChange>(services, DATA_CHANGE_KEY)) ?? { revision: 0, changedAt: null };

/** Stores that the data has changed, so that a backup is still due after the process ends. */
export const recordDataChange = async (services: Services): Promise<DataChange> => {
  const { backupRuntime, clock, keyValueStore } = services;
  const storedChange = await readDataChange(services);
  if (!backupRuntime.hasUnrecordedChange) return storedChange;

  backupRuntime.hasUnrecordedChange = false;
  const change = { revision: storedChange.revision + 1, changedAt: clock.getNow() };
  try {
    await keyValueStore.setItem(DATA_CHANGE_KEY, JSON.stringify(change));
  } catch (error) {
    backupRuntime.hasUnrecordedChange = true;
    throw error;
  }
  return change;
};

/**
 * A backup is also due after a day without a recorded change. That notices a target that has lost its files,
 * and covers a change whose record was cut off by the end of the process.
 */
export const isBackupDue = (status: BackupStatus, change: DataChange, now: Instant): boolean =>
  status.failure !== null ||
  status.backedUpRevision !== change.revision ||
  now - (status.verifiedTimes.at(-1) ?? 0) >= MILLISECONDS_PER_DAY;
