import { encodeSyncCode, SYNC_SECRET_BYTE_LENGTH } from '../../domain/backup/syncCode';
import { normalizeWebDavUrl } from '../../domain/backup/webDavUrl';
import type { BackupSettings, BackupTarget, WebDavTarget } from '../../types/backup';
import type { Services } from '../createServices';
import { writeJsonSecret } from '../jsonSecrets';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import {
  createBackupStatus,
  deleteBackupStatus,
  readBackupSettings,
  readBackupStatus,
  writeBackupStatus,
} from './backupState';
import { cancelScheduledBackup } from './runtime';

export const createSyncCode = (services: Services): string =>
  encodeSyncCode(services.getRandomBytes(SYNC_SECRET_BYTE_LENGTH));

/** Throws for an address that is not HTTPS. */
export const createWebDavTarget = ({
  url,
  username,
  password,
}: Omit<WebDavTarget, 'kind'>): WebDavTarget => ({
  kind: 'webDav',
  url: normalizeWebDavUrl(url),
  username: username.trim(),
  password,
});

export const choosePlatformTarget = (services: Services): Promise<BackupTarget | null> =>
  runWithoutAutoLock(services, () => services.backupTargets.choosePlatformTarget());

/**
 * Must run on the synchronization queue. A new sync code gets a new installation id, so that the files
 * of the earlier code are never pruned.
 */
export const writeBackupSettings = async (services: Services, settings: BackupSettings): Promise<void> => {
  const isSameCode = (await readBackupSettings(services))?.syncCode === settings.syncCode;
  const status = isSameCode ? await readBackupStatus(services) : createBackupStatus(services);
  await writeBackupStatus(services, { ...status, backedUpRevision: null, failure: null });
  await writeJsonSecret(services, 'backupSettings', settings);
};

/** Turns backup on. A backup is due afterwards. */
export const saveBackupSettings = async (services: Services, settings: BackupSettings): Promise<void> => {
  await services.synchronizationQueue(() => writeBackupSettings(services, settings));
  services.events.emit('statusChanged');
};

export const loadSyncCode = async (services: Services): Promise<string> => {
  const settings = await readBackupSettings(services);
  if (!settings) throw new Error('No sync code is stored while backup is off');
  return settings.syncCode;
};

export const changeBackupTarget = async (services: Services, target: BackupTarget | null): Promise<void> =>
  saveBackupSettings(services, { syncCode: await loadSyncCode(services), target });

/** Forgets the target and the sync code. The stored backups stay. */
export const disableBackup = async (services: Services): Promise<void> => {
  await services.synchronizationQueue(async () => {
    cancelScheduledBackup(services.backupRuntime);
    await services.secretStore.deleteSecret('backupSettings');
    await deleteBackupStatus(services);
  });
  services.events.emit('statusChanged');
};
