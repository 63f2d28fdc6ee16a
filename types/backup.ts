import type { SqlValue } from './sql';
import type { Instant } from './time';

export type DatasetTable = { columns: string[]; rows: SqlValue[][] };

/** Every row of every table, in the schema with the version `schemaVersion`. */
export type Dataset = { schemaVersion: number; tables: Record<string, DatasetTable> };

export type BackupContents = { createdAt: Instant; dataset: Dataset };

export type WebDavTarget = { kind: 'webDav'; url: string; username: string; password: string };

export type BackupTarget =
  { kind: 'iCloud' } | { kind: 'directory'; uri: string; name: string } | WebDavTarget;

export type BackupSettings = {
  syncCode: string;
  /** Null when the user only shares backup files by hand. */
  target: BackupTarget | null;
};

/** Identifies one backup file. Its name is derived from both fields. */
export type BackupFile = { installationId: string; createdAt: Instant };

export type BackupBlob = BackupFile & { bytes: Uint8Array };

export type BackupErrorReason =
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'refused'
  | 'storageFull'
  | 'directoryMissing'
  | 'fileMissing'
  | 'notWebDav'
  | 'iCloudUnavailable'
  | 'verificationFailed'
  | 'notBackup'
  | 'newerVersion'
  | 'tooLarge'
  | 'wrongCode'
  | 'damaged'
  | 'phoneStorageFull'
  | 'unknown';

export type BackupStatus = {
  installationId: string;
  /** Creation times of this installation's files that were read back intact, in the order of writing. */
  verifiedTimes: Instant[];
  /** The `DataChange.revision` that the last backup contains. Null before the first backup to this target. */
  backedUpRevision: number | null;
  /** `since` is the first failure after the last success. */
  failure: { reason: BackupErrorReason; since: Instant } | null;
};

export type DataChange = { revision: number; changedAt: Instant | null };
