import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceAction } from '../../hooks/useServiceAction';
import { getBackupErrorReason } from '../../services/backup/getBackupErrorReason';
import type { Services } from '../../services/createServices';

/** Like useServiceAction, but a failure becomes `errorMessage`, which names its cause and stays on screen. */
export const useBackupAction = () => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  const runBackupAction = (action: (services: Services) => Promise<unknown>): void =>
    runAction(async (services) => {
      setErrorMessage(undefined);
      await action(services).catch((error: unknown) => {
        services.log.record('backupAction.failed', error);
        setErrorMessage(t(`backup.errors.${getBackupErrorReason(error)}`));
      });
    });

  return { runBackupAction, isRunning, errorMessage };
};
