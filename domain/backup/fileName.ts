import type { BackupFile } from '../../types/backup';

const FILE_NAME_PATTERN = /^rondel-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)(\d{3})Z-([0-9a-f]{1,32})\.rondel$/;

/** Such as rondel-2027-01-12T084100000Z-5f3a9c0e7b21.rondel. */
export const formatBackupFileName = ({ createdAt, installationId }: BackupFile): string =>
  `rondel-${new Date(createdAt).toISOString().replace(/[:.]/g, '')}-${installationId}.rondel`;

/** Returns null for a name that `formatBackupFileName` does not produce. */
export const parseBackupFileName = (name: string): BackupFile | null => {
  const [, date, hour, minute, second, millisecond, installationId] = FILE_NAME_PATTERN.exec(name) ?? [];
  const createdAt = Date.parse(`${date}T${hour}:${minute}:${second}.${millisecond}Z`);
  return installationId && !Number.isNaN(createdAt) ? { createdAt, installationId } : null;
};
