import { useTranslation } from 'react-i18next';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServices } from '../../hooks/useServices';
import { choosePlatformTarget } from '../../services/backup/backupSettings';
import type { BackupTarget } from '../../types/backup';
import type { IconComponent } from '../Icon';
import { ListCard } from '../ListCard';
import { LoadingIndicator } from '../QueryView';
import { ErrorBanner } from '../ErrorBanner';
import { StepScreen, type StepFrame } from '../StepScreen';
import { TARGET_ICONS } from './targetAppearance';
import { useBackupAction } from './useBackupAction';
import { WebDavStep } from './WebDavStep';

export type TargetOption = {
  icon: IconComponent;
  title: string;
  subtitle: string;
  select: () => Promise<void>;
};

type Props = {
  frame: StepFrame;
  title: string;
  message: string;
  previousTarget?: BackupTarget | null;
  firstOption?: TargetOption;
  lastOption: TargetOption;
  /** A rejection is shown on the step, which keeps what was typed. */
  onConnect: (target: BackupTarget) => Promise<void>;
};

/** Lets the user choose this platform's target or a WebDAV server. */
export const TargetStep = ({
  frame,
  title,
  message,
  previousTarget,
  firstOption,
  lastOption,
  onConnect,
}: Props) => {
  const { t } = useTranslation();
  const { platformKind } = useServices().backupTargets;
  const { runBackupAction, isRunning, errorMessage } = useBackupAction();
  const [isWebDavChosen, setIsWebDavChosen] = useRetainedState('isWebDavChosen', false);

  if (isWebDavChosen) {
    return (
      <WebDavStep
        frame={{ ...frame, onBack: () => setIsWebDavChosen(false) }}
        initialTarget={previousTarget?.kind === 'webDav' ? previousTarget : undefined}
        onConnect={onConnect}
      />
    );
  }

  const connectPlatformTarget = () =>
    runBackupAction(async (services) => {
      const target = await choosePlatformTarget(services);
      if (target) await onConnect(target);
    });

  const renderOption = ({ select, ...cardProps }: TargetOption) => (
    <ListCard {...cardProps} tone="appointment" onPress={() => runBackupAction(select)} />
  );

  const renderTarget = (kind: BackupTarget['kind'], onPress: () => void) => (
    <ListCard
      icon={TARGET_ICONS[kind]}
      title={t(`backup.targets.${kind}`)}
      subtitle={t(`backup.targets.${kind}Message`)}
      onPress={onPress}
    />
  );

  return (
    <StepScreen frame={frame} title={title} message={message} isFirstStep>
      <ErrorBanner message={errorMessage} />
      {firstOption && renderOption(firstOption)}
      {renderTarget(platformKind, connectPlatformTarget)}
      {renderTarget('webDav', () => setIsWebDavChosen(true))}
      {renderOption(lastOption)}
      {isRunning && <LoadingIndicator />}
    </StepScreen>
  );
};
