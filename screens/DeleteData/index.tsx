import BellOff from 'lucide-react-native/icons/bell-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { getTargetName } from '../../components/backup/targetAppearance';
import { useBackupAction } from '../../components/backup/useBackupAction';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { FactList } from '../../components/FactList';
import { useEraseConfirmation } from '../../components/lock/useEraseConfirmation';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { usePinConfirmation } from '../../hooks/usePinConfirmation';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadBackupOverview } from '../../services/backup/loadBackupOverview';
import { deleteAllData } from '../../services/deleteAllData';

export const DeleteDataScreen = () => {
  const { t } = useTranslation();
  const confirmPin = usePinConfirmation();
  const confirmErase = useEraseConfirmation();
  const { runBackupAction, isRunning, errorMessage } = useBackupAction();
  const { data: overview } = useServiceQuery(loadBackupOverview);
  const [includesBackups, setIncludesBackups] = useState(false);

  const deleteData = async () => {
    if (!(await confirmErase({ includesBackups }))) return;
    runBackupAction(async (services) => {
      if (await confirmPin()) await deleteAllData(services, { includesBackups });
    });
  };

  return (
    <Screen
      header={<StackHeader title={t('lock.erase.title')} />}
      hero={<PageTitle title={t('lock.erase.headline')} message={t('lock.erase.message')} />}
      footer={
        <Button label={t('lock.erase.title')} tone="bleeding" isBusy={isRunning} onPress={deleteData} />
      }
    >
      <ErrorBanner title={t('lock.erase.failed')} message={errorMessage} />
      <FactList
        tone="bleeding"
        facts={[
          { icon: NotebookPen, title: t('lock.erase.recordsTitle'), message: t('lock.erase.recordsMessage') },
          { icon: BellOff, title: t('lock.erase.remindersTitle'), message: t('lock.erase.remindersMessage') },
          { icon: KeyRound, title: t('lock.erase.settingsTitle'), message: t('lock.erase.settingsMessage') },
        ]}
      />
      {overview?.target && (
        <Card>
          <SwitchRow
            label={t('lock.erase.includeBackups')}
            hint={t('lock.erase.includeBackupsHint', { location: getTargetName(overview.target, t) })}
            value={includesBackups}
            onChange={setIncludesBackups}
          />
        </Card>
      )}
      {overview && !includesBackups && <Hint icon={KeyRound} text={t('lock.erase.keepCode')} />}
      <Hint text={t('lock.erase.notIncluded')} />
    </Screen>
  );
};
