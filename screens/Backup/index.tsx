import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadBackupOverview, type BackupOverview } from '../../services/backup/loadBackupOverview';
import { runBackup } from '../../services/backup/runBackup';
import type { BackupErrorReason } from '../../types/backup';
import { BackupActions } from './components/BackupActions';
import { BackupIntroduction } from './components/BackupIntroduction';
import { BackupStatusHero } from './components/BackupStatusHero';

/** Failures that a retry does not resolve. */
const LOCATION_PROBLEMS: BackupErrorReason[] = ['unauthorized', 'refused', 'directoryMissing', 'notWebDav'];

const BackupPanel = ({ overview: { target, state, failureReason } }: { overview: BackupOverview }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const failureMessage =
    failureReason && state !== 'running' ? t(`backup.errors.${failureReason}`) : undefined;
  const isLocationProblem = LOCATION_PROBLEMS.some((reason) => reason === failureReason);
  useAnnouncement(failureMessage);

  const startBackup = () =>
    runAction(async (services) => {
      const reason = await runBackup(services);
      showToast(
        reason ? { message: t('backup.status.failed'), isError: true } : { message: t('backup.status.done') },
      );
    });

  return (
    <>
      {failureMessage && (
        <Banner
          icon={CircleAlert}
          title={failureMessage}
          message={t(isLocationProblem ? 'backup.status.checkLocation' : 'backup.status.retry')}
        />
      )}
      {target && (
        <Button label={t('backup.status.runNow')} isBusy={state === 'running'} onPress={startBackup} />
      )}
      <BackupActions target={target} />
      {target && <Hint text={t('backup.status.retention')} />}
      {target?.kind === 'iCloud' && <Hint text={t('backup.status.iCloudUpload')} />}
    </>
  );
};

export const BackupScreen = () => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadBackupOverview);

  if (query.data === null) return <BackupIntroduction />;
  return (
    <Screen
      header={<StackHeader title={t('backup.title')} />}
      hero={query.data && <BackupStatusHero overview={query.data} />}
    >
      <QueryView query={query}>{(overview) => overview && <BackupPanel overview={overview} />}</QueryView>
    </Screen>
  );
};
