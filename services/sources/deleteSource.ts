import { deleteSourceRow } from '../../database/sources';
import type { Services } from '../createServices';

/** Deletes the source with its whole history, and cancels its reminders. */
export const deleteSource = async (services: Services, sourceId: string): Promise<void> => {
  await services.database.write((sql) => deleteSourceRow(sql, sourceId));
  // After a failure, the next synchronization cancels them.
  await services.reminderScheduler
    .cancelForSource(sourceId)
    .catch((error: unknown) => services.log.record('cancelForSource.failed', error));
};
