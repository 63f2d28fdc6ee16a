import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncCodeView } from '../../../components/backup/SyncCodeView';
import { getTargetName, TARGET_ICONS } from '../../../components/backup/targetAppearance';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { useConfirmation, useToast } from '../../../hooks/useOverlay';
import { usePinConfirmation } from '../../../hooks/usePinConfirmation';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { disableBackup, loadSyncCode } from '../../../services/backup/backupSettings';
import { shareBackupFile } from '../../../services/backup/shareBackupFile';
import type { Services } from '../../../services/createServices';
import type { BackupTarget } from '../../../types/backup';

export const BackupActions = ({ target }: { target: BackupTarget | null }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmPin = usePinConfirmation();
  const { runAction } = useServiceAction();
  const [shownCode, setShownCode] = useState<string | null>(null);

  const runWithPin = (action: (services: Services) => Promise<void>) =>
    runAction(async (services) => {
      if (await confirmPin()) await action(services);
    });

  const confirmAndDisableBackup = async (services: Services) => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.actions.turnOffTitle'),
      message: t('backup.actions.turnOffMessage'),
      confirmLabel: t('backup.actions.turnOffConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disableBackup(services);
    showToast({ message: t('backup.actions.turnedOff') });
  };

  return (
    <>
      <ListCard
        icon={TARGET_ICONS[target?.kind ?? 'directory']}
        title={t('backup.actions.location')}
        subtitle={target ? getTargetName(target, t) : t('backup.actions.noLocation')}
        onPress={() => runWithPin(async () => navigation.navigate('BackupLocation'))}
      />
      <ListCard
        icon={KeyRound}
        title={t('backup.actions.showCode')}
        subtitle={t('backup.actions.showCodeMessage')}
        onPress={() => runWithPin(async (services) => setShownCode(await loadSyncCode(services)))}
      />
      <ListCard
        icon={Share2}
        title={t('backup.actions.share')}
        subtitle={t('backup.actions.shareMessage')}
        onPress={() => runWithPin(shareBackupFile)}
      />
      <ListCard
        icon={ArchiveRestore}
        title={t('backup.actions.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListCard
        icon={CloudOff}
        tone="bleeding"
        title={t('backup.actions.turnOff')}
        onPress={() => runWithPin(confirmAndDisableBackup)}
      />
      {shownCode !== null && (
        <Sheet title={t('backup.code.label')} onClose={() => setShownCode(null)}>
          <SyncCodeView syncCode={shownCode} />
          <Hint text={t('backup.code.warning')} />
        </Sheet>
      )}
    </>
  );
};
