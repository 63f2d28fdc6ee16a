import FileLock from 'lucide-react-native/icons/file-lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { describeDatasetCounts } from '../../../components/backup/describeDatasetCounts';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { getTargetName } from '../../../components/backup/targetAppearance';
import { useBackupAction } from '../../../components/backup/useBackupAction';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { FactList } from '../../../components/FactList';
import { ProgressBar } from '../../../components/ProgressBar';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePinConfirmation } from '../../../hooks/usePinConfirmation';
import type { OpenedBackup } from '../../../services/backup/openBackup';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import type { BackupTarget } from '../../../types/backup';

/** What the phone holds before the restore. */
export type LocalDataState = 'empty' | 'filled' | 'unreadable';

type Props = {
  frame: StepFrame;
  backup: OpenedBackup;
  localDataState: LocalDataState;
  /** Settings with which backup can continue on this phone. */
  offeredSettings?: { syncCode: string; target: BackupTarget };
  onRestored: () => void;
};

export const ReviewStep = ({ frame, backup, localDataState, offeredSettings, onRestored }: Props) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const confirmPin = usePinConfirmation();
  const { runBackupAction, errorMessage } = useBackupAction();
  const [continuesBackup, setContinuesBackup] = useState(true);
  const [fraction, setFraction] = useState<number | null>(null);
  const { contents, localChangedAt } = backup;
  const isEmpty = localDataState === 'empty';
  const isRecovery = localDataState === 'unreadable';

  const restore = () =>
    runBackupAction(async (services) => {
      // A recovery asks for the PIN before its first step.
      if (!isRecovery && !(await confirmPin())) return;
      setFraction(0);
      const backupSettings = continuesBackup ? offeredSettings : undefined;
      await restoreBackup(services, contents, {
        isRecovery,
        backupSettings,
        onProgress: setFraction,
      }).finally(() => setFraction(null));
      onRestored();
    });

  const describePhone = () => {
    if (isEmpty) return t('backup.restore.nothingRecorded');
    if (localChangedAt === null) return t('backup.restore.unknownDate');
    return t('backup.restore.changedAt', { date: formatInstant(localChangedAt) });
  };

  return (
    <StepScreen
      frame={fraction === null ? frame : { ...frame, onBack: () => undefined }}
      title={t('backup.restore.reviewTitle')}
      message={t('backup.restore.reviewMessage')}
      footer={
        fraction === null ? (
          <Button
            label={t(isEmpty ? 'backup.restore.confirmEmpty' : 'backup.restore.confirm')}
            tone={isEmpty ? 'accent' : 'bleeding'}
            onPress={restore}
          />
        ) : (
          <Card>
            <ProgressBar label={t('backup.restore.restoring')} fraction={fraction} />
          </Card>
        )
      }
    >
      <ErrorBanner title={t('backup.restore.failed')} message={errorMessage} />
      <FactList
        facts={[
          {
            icon: FileLock,
            title: t('backup.restore.madeAt', { date: formatInstant(contents.createdAt) }),
            message: describeDatasetCounts(contents.dataset, t),
          },
          { icon: Smartphone, title: t('backup.restore.phoneDate'), message: describePhone() },
        ]}
      />
      {!isEmpty && <Banner icon={TriangleAlert} message={t('backup.restore.replaceWarning')} />}
      {offeredSettings && (
        <Card>
          <SwitchRow
            label={t('backup.restore.keepBackingUp')}
            hint={t('backup.restore.keepBackingUpHint', {
              location: getTargetName(offeredSettings.target, t),
            })}
            value={continuesBackup}
            onChange={setContinuesBackup}
          />
        </Card>
      )}
      <Hint text={t('backup.restore.doseAdvice')} />
    </StepScreen>
  );
};
