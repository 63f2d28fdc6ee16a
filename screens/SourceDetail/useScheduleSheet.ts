import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceError } from '../../domain/sources/errors';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';

type DateErrorCode = 'restartBeforeStart' | 'removalAfterRestart';

/** Saves a pause, a restart or a stop. A refused date keeps the sheet open, with its message at the field. */
export const useScheduleSheet = (onClose: () => void) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, isRunning } = useServiceAction();
  const [errorCode, setErrorCode] = useState<SourceError['code'] | null>(null);

  const submit = (save: (services: Services) => Promise<unknown>) =>
    runAction(async (services) => {
      try {
        await save(services);
      } catch (error) {
        const code = error instanceof SourceError ? error.code : null;
        if (code !== 'restartBeforeStart' && code !== 'removalAfterRestart') throw error;
        return setErrorCode(code);
      }
      onClose();
      showToast({ message: t('common.saved') });
    });

  const getError = (code: DateErrorCode) =>
    errorCode === code ? t(`routine.pause.errors.${code}`) : undefined;

  return { submit, getError, isSubmitting: isRunning };
};
