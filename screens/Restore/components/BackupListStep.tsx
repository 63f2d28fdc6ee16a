import FileLock from 'lucide-react-native/icons/file-lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { StepScreen, type StepFrame } from '../../../components/StepScreen';
import { getTargetName } from '../../../components/backup/targetAppearance';
import { useBackupAction } from '../../../components/backup/useBackupAction';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { LoadingIndicator } from '../../../components/QueryView';
import { formatBackupFileName } from '../../../domain/backup/fileName';
import { downloadBackup, type ListedBackup } from '../../../services/backup/openBackup';
import type { BackupTarget } from '../../../types/backup';

type Props = {
  frame: StepFrame;
  target: BackupTarget;
  files: ListedBackup[];
  onReload: () => Promise<void>;
  onDownload: (bytes: Uint8Array) => void;
};

export const BackupListStep = ({ frame, target, files, onReload, onDownload }: Props) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const { runBackupAction, isRunning, errorMessage } = useBackupAction();

  return (
    <StepScreen frame={frame} title={t('backup.restore.listTitle')} message={getTargetName(target, t)}>
      <ErrorBanner message={errorMessage} />
      {isRunning && <LoadingIndicator />}
      {files.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('backup.restore.emptyTitle')}
          message={t('backup.restore.emptyMessage')}
        >
          <Button
            label={t('backup.restore.lookAgain')}
            variant="tonal"
            onPress={() => runBackupAction(onReload)}
          />
        </EmptyState>
      )}
      {files.map((file) => (
        <ListCard
          key={formatBackupFileName(file)}
          icon={FileLock}
          title={formatInstant(file.createdAt)}
          subtitle={t(file.isFromThisInstallation ? 'backup.restore.thisPhone' : 'backup.restore.otherPhone')}
          onPress={() =>
            runBackupAction(async (services) => onDownload(await downloadBackup(services, target, file)))
          }
        />
      ))}
    </StepScreen>
  );
};
