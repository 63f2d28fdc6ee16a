import { applyQueuedActions } from './actions/applyQueuedActions';
import { scheduleBackup } from './backup/scheduleBackup';
import type { Services } from './createServices';
import { syncReminders } from './reminders/syncReminders';
import { publishSnapshots } from './widgets/publishSnapshots';

const STEPS = { applyQueuedActions, syncReminders, publishSnapshots, scheduleBackup };

/** Runs each step in order. A failed step is logged and retried by the next call; the later steps still run. */
export const runSynchronizationSteps = async (services: Services): Promise<void> => {
  for (const [stepName, runStep] of Object.entries(STEPS)) {
    try {
      await runStep(services);
    } catch (error) {
      services.log.record(`${stepName}.failed`, error);
    }
  }
};

/** Brings reminders, widgets and the backup in line with the database. Calls run one at a time and never reject. */
export const synchronize = (services: Services): Promise<void> =>
  services.synchronizationQueue(() => runSynchronizationSteps(services));

/** Returns a function that requests a synchronization. Requests made before it starts share one run. */
export const createSynchronizationTrigger = (services: Services): (() => void) => {
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    void services.synchronizationQueue(() => {
      isQueued = false;
      return runSynchronizationSteps(services);
    });
  };
};
