import type { Snooze } from '../types/reminder';
import type { SqlExecutor } from '../types/sql';
import type { Instant } from '../types/time';

export const listFutureSnoozes = (sql: SqlExecutor, now: Instant): Promise<Snooze[]> =>
  sql.getAll<Snooze>(
    'SELECT occurrence_id AS occurrenceId, source_id AS sourceId, fire_at AS fireAt FROM snoozes WHERE fire_at > ?',
    [now],
  );

/** Keeps the later time when the occurrence is already snoozed, so that the order of queued taps is irrelevant. */
export const writeSnooze = async (
  sql: SqlExecutor,
  { occurrenceId, sourceId, fireAt }: Snooze,
): Promise<void> => {
  await sql.run(
    `INSERT INTO snoozes (occurrence_id, source_id, fire_at) VALUES (?, ?, ?)
     ON CONFLICT (occurrence_id) DO UPDATE SET fire_at = max(fire_at, excluded.fire_at)`,
    [occurrenceId, sourceId, fireAt],
  );
};
