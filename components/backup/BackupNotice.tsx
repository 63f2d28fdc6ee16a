import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Shown on Today when every backup has failed for a week. */
export const BackupNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: overview } = useServiceQuery(loadBackupOverview);
  if (!overview?.isFailingForWeek || !overview.failureReason) return null;

  return (
    <Banner
      icon={CloudAlert}
      title={t('backup.notice.title')}
      message={t(`backup.errors.${overview.failureReason}`)}
    >
      <Button
        label={t('backup.notice.open')}
        tone="change"
        isCompact
        onPress={() => navigation.navigate('Backup')}
      />
    </Banner>
  );
};
