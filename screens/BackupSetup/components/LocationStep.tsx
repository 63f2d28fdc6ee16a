import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { StepFrame } from '../../../components/StepScreen';
import { TargetStep } from '../../../components/backup/TargetStep';
import { useServices } from '../../../hooks/useServices';
import type { BackupTarget } from '../../../types/backup';
import type { Instant } from '../../../types/time';

export type BackupLocation = { target: BackupTarget | null; existingBackupAt: Instant | null };

type Props = {
  frame: StepFrame;
  previousTarget: BackupTarget | null | undefined;
  onChoose: (location: BackupLocation) => Promise<void>;
};

/** Calls `onChoose` once the target has answered. */
export const LocationStep = ({ frame, previousTarget, onChoose }: Props) => {
  const { t } = useTranslation();
  const { backupTargets } = useServices();
  return (
    <TargetStep
      frame={frame}
      title={t('backup.setup.whereTitle')}
      message={t('backup.setup.whereMessage')}
      previousTarget={previousTarget}
      onConnect={async (target) =>
        onChoose({ target, existingBackupAt: await backupTargets.openStore(target).lastBackupAt() })
      }
      lastOption={{
        icon: Share2,
        title: t('backup.setup.manual'),
        subtitle: t('backup.setup.manualMessage'),
        select: () => onChoose({ target: null, existingBackupAt: null }),
      }}
    />
  );
};
