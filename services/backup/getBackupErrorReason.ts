import { NewerSchemaError } from '../../database/errors';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupErrorReason } from '../../types/backup';
import { isStorageFullError } from '../isStorageFullError';

export const getBackupErrorReason = (error: unknown): BackupErrorReason => {
  if (error instanceof BackupError) return error.reason;
  if (error instanceof NewerSchemaError) return 'newerVersion';
  return isStorageFullError(error) ? 'phoneStorageFull' : 'unknown';
};
