import { runAll } from '../../utils/runAll';
import type { Services } from '../createServices';
import { createReminderRuntime } from './runtime';

/** Removes everything that reminders keep outside the database. */
export const clearReminders = ({
  reminderScheduler: scheduler,
  actionQueue,
  reminderRuntime,
}: Services): Promise<void> => {
  Object.assign(reminderRuntime, createReminderRuntime());
  return runAll([
    async () => scheduler.saveRefillPlan?.(null),
    async () =>
      runAll(
        (await scheduler.listPending()).map(
          ({ id }) =>
            () =>
              scheduler.cancel(id),
        ),
      ),
    async () =>
      runAll(
        (await scheduler.listDelivered()).map(
          ({ id }) =>
            () =>
              scheduler.dismiss(id),
        ),
      ),
    async () => actionQueue.acknowledge((await actionQueue.list()).map(({ entryId }) => entryId)),
  ]);
};
