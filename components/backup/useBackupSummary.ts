import { useTranslation } from 'react-i18next';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { useInstantFormat } from '../../hooks/useInstantFormat';

/** One line about the backup, such as "Last backup: 12 Jan, 09:41". Undefined while it loads. */
export const useBackupSummary = (): string | undefined => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const { data: overview } = useServiceQuery(loadBackupOverview);

  if (overview === undefined) return undefined;
  if (overview === null) return t('backup.summary.off');
  if (overview.target === null) return t('backup.summary.manual');
  if (overview.lastBackupAt === null) return t('backup.summary.never');
  return t('backup.summary.last', { date: formatInstant(overview.lastBackupAt) });
};
