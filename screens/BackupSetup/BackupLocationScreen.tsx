import { useTranslation } from 'react-i18next';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { changeBackupTarget } from '../../services/backup/backupSettings';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { requestBackup } from '../../services/backup/runBackup';
import { LocationStep } from './components/LocationStep';

/** Repeats the first step of the setup. The sync code stays the same. */
export const BackupLocationScreen = ({ navigation }: ScreenProps<'BackupLocation'>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { data: overview } = useServiceQuery(loadBackupOverview);

  return (
    <LocationStep
      frame={{ headerTitle: t('backup.setup.moveTitle'), onBack: () => navigation.goBack() }}
      previousTarget={overview?.target}
      onChoose={async ({ target }) => {
        await changeBackupTarget(services, target);
        requestBackup(services);
        navigation.goBack();
      }}
    />
  );
};
