import type { Services } from '../createServices';
import { requestBackup } from './runBackup';

/** Timers stop in the background, so leaving the app starts a scheduled backup at once. */
export const startBackup = async (services: Services): Promise<void> => {
  services.lifecycle.subscribe((state) => {
    if (state === 'background' && services.backupRuntime.debounceTimer !== null) requestBackup(services);
  });
};
