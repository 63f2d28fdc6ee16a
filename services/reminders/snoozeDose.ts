import { readReminderSettings } from '../../database/reminderSettings';
import { writeSnooze } from '../../database/snoozes';
import type { Occurrence } from '../../types/dose';
import type { SqlExecutor } from '../../types/sql';
import type { Instant } from '../../types/time';
import { MILLISECONDS_PER_MINUTE } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { requireOccurrence, writeWithContext } from '../doses/readOccurrences';

export const snoozeOccurrence = async (
  sql: SqlExecutor,
  { id, sourceId, status }: Occurrence,
  snoozedAt: Instant,
): Promise<void> => {
  if (status !== 'due') return;
  const { snoozeMinutes } = await readReminderSettings(sql);
  await writeSnooze(sql, {
    occurrenceId: id,
    sourceId,
    fireAt: snoozedAt + snoozeMinutes * MILLISECONDS_PER_MINUTE,
  });
};

/** Reminds again after the snooze time of the notification style. Does nothing for a recorded dose. */
export const snoozeDose = (services: Services, occurrenceId: string): Promise<void> =>
  writeWithContext(services, async (sql, context) =>
    snoozeOccurrence(sql, await requireOccurrence(sql, occurrenceId, context), context.now),
  );
