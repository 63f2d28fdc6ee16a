import type { Services } from './createServices';
import { loadPreferences } from './preferences';
import { synchronize } from './synchronize';

/** What a task without UI awaits after it has queued its action. */
export const synchronizeHeadless = async (services: Services): Promise<void> => {
  await loadPreferences(services).catch((error: unknown) =>
    services.log.record('loadPreferences.failed', error),
  );
  await synchronize(services);
};
