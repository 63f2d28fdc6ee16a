import type { TFunction } from 'i18next';
import type { Dataset } from '../../types/backup';

const COUNTED_TABLES = {
  sources: 'sourceCount',
  dose_events: 'doseCount',
  journal_entries: 'entryCount',
} as const;

/** One line for each kind of record that a backup or an export holds. */
export const describeDatasetCounts = ({ tables }: Dataset, t: TFunction): string => {
  const lines = Object.entries(COUNTED_TABLES).flatMap(([tableName, key]) => {
    const count = tables[tableName]?.rows.length;
    return count ? [t(`backup.restore.${key}`, { count })] : [];
  });
  return lines.join('\n') || t('backup.restore.noCounts');
};
