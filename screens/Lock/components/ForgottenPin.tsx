import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '../../../components/StepScreen';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FactList } from '../../../components/FactList';
import { useEraseConfirmation } from '../../../components/lock/useEraseConfirmation';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadBackupOverview } from '../../../services/backup/loadBackupOverview';
import { deleteAllData } from '../../../services/deleteAllData';

export const ForgottenPin = ({ onBack }: { onBack: () => void }) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const confirmErase = useEraseConfirmation();
  const { runAction } = useServiceAction();
  const { data: overview } = useServiceQuery(loadBackupOverview);

  const eraseData = () =>
    runAction(async (services) => {
      if (await confirmErase()) await deleteAllData(services);
    });

  return (
    <StepScreen
      frame={{ onBack }}
      title={t('lock.forgot.title')}
      message={t('lock.forgot.message')}
      footer={
        <>
          <Button label={t('lock.forgot.back')} onPress={onBack} />
          <Button label={t('lock.erase.startAgain')} variant="plain" tone="bleeding" onPress={eraseData} />
        </>
      }
    >
      <FactList
        facts={[
          { icon: Trash2, title: t('lock.forgot.eraseTitle'), message: t('lock.forgot.eraseMessage') },
          {
            icon: ArchiveRestore,
            title: t('lock.forgot.restoreTitle'),
            message: t('lock.forgot.restoreMessage'),
          },
        ]}
      />
      {overview?.lastBackupAt ? (
        <Banner
          icon={CloudCheck}
          tone="appointment"
          message={t('lock.forgot.lastBackup', { date: formatInstant(overview.lastBackupAt) })}
        />
      ) : (
        overview !== undefined && <Banner icon={TriangleAlert} message={t('lock.forgot.noBackup')} />
      )}
    </StepScreen>
  );
};
