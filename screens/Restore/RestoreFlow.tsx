import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { getTargetName, TARGET_ICONS } from '../../components/backup/targetAppearance';
import { TargetStep } from '../../components/backup/TargetStep';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { readBackupSettings } from '../../services/backup/backupState';
import {
  listBackups,
  openBackup,
  pickBackupFile,
  type ListedBackup,
  type OpenedBackup,
} from '../../services/backup/openBackup';
import type { BackupTarget } from '../../types/backup';
import { BackupListStep } from './components/BackupListStep';
import { CodeEntryStep } from './components/CodeEntryStep';
import { ReviewStep, type LocalDataState } from './components/ReviewStep';

type Props = { localDataState: LocalDataState; onCancel: () => void; onRestored: () => void };

/** Each step fills the next field. A file that is picked by hand has no `listing`. */
type Selection = {
  listing?: { target: BackupTarget; files: ListedBackup[] };
  bytes?: Uint8Array;
  opened?: { backup: OpenedBackup; syncCode: string };
};

/** It uses no navigator and no database query, so it also works when the database cannot be opened. */
export const RestoreFlow = ({ localDataState, onCancel, onRestored }: Props) => {
  const { t } = useTranslation();
  const services = useServices();
  const { data: settings } = useServiceQuery(readBackupSettings);
  const [{ listing, bytes, opened }, setSelection] = useRetainedState<Selection>('selection', {});

  const createFrame = (onBack: () => void) => ({ headerTitle: t('backup.restore.title'), onBack });

  const connectTarget = async (target: BackupTarget) =>
    setSelection({ listing: { target, files: await listBackups(services, target) } });

  if (opened) {
    return (
      <ReviewStep
        frame={createFrame(() => setSelection({ listing, bytes }))}
        backup={opened.backup}
        localDataState={localDataState}
        offeredSettings={
          listing && !settings ? { target: listing.target, syncCode: opened.syncCode } : undefined
        }
        onRestored={onRestored}
      />
    );
  }

  if (bytes) {
    const isRecovery = localDataState === 'unreadable';
    return (
      <CodeEntryStep
        frame={createFrame(() => setSelection({ listing }))}
        storedCode={settings?.syncCode}
        onOpen={async (syncCode, onProgress) => {
          const backup = await openBackup(services, bytes, { syncCode, isRecovery, onProgress });
          setSelection({ listing, bytes, opened: { backup, syncCode } });
        }}
      />
    );
  }

  if (listing) {
    return (
      <BackupListStep
        {...listing}
        frame={createFrame(() => setSelection({}))}
        onReload={() => connectTarget(listing.target)}
        onDownload={(downloadedBytes) => setSelection({ listing, bytes: downloadedBytes })}
      />
    );
  }

  const currentTarget = settings?.target ?? undefined;
  return (
    <TargetStep
      frame={createFrame(onCancel)}
      title={t('backup.restore.whereTitle')}
      message={t('backup.restore.whereMessage')}
      onConnect={connectTarget}
      firstOption={
        currentTarget && {
          icon: TARGET_ICONS[currentTarget.kind],
          title: t('backup.restore.currentLocation'),
          subtitle: getTargetName(currentTarget, t),
          select: () => connectTarget(currentTarget),
        }
      }
      lastOption={{
        icon: FileUp,
        title: t('backup.restore.file'),
        subtitle: t('backup.restore.fileMessage'),
        select: async () => setSelection({ bytes: (await pickBackupFile(services)) ?? undefined }),
      }}
    />
  );
};
