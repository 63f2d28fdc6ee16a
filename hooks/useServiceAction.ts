import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStorageFullError } from '../services/isStorageFullError';
import type { Services } from '../services/createServices';
import { useToast } from './useOverlay';
import { useServices } from './useServices';

type ServiceAction = {
  /** Runs `action`, and shows and logs its failure. A call made while another is running is ignored. */
  runAction: (action: (services: Services) => Promise<unknown>) => void;
  isRunning: boolean;
};

export const useServiceAction = (): ServiceAction => {
  const services = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State would be out of date for a second tap in the same frame.
  const isRunningRef = useRef(false);

  const runAction: ServiceAction['runAction'] = async (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(services);
    } catch (error) {
      services.log.record('action.failed', error);
      const message = t(
        isStorageFullError(error) ? 'common.errors.storageFull' : 'common.errors.actionFailed',
      );
      showToast({ message, isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { runAction, isRunning };
};
