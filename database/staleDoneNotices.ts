import type { SqlExecutor } from '../types/sql';
import type { Instant, LocalDate } from '../types/time';

/** `id` is the occurrence id. */
type StaleDoneRow = { id: string; sourceId: string; dueDate: LocalDate; tappedAt: Instant };

const MAX_NOTICE_COUNT = 5;

/** The newest notices first. */
export const listStaleDoneNotices = (sql: SqlExecutor): Promise<StaleDoneRow[]> =>
  sql.getAll<StaleDoneRow>(
    `SELECT occurrence_id AS id, source_id AS sourceId, due_date AS dueDate, tapped_at AS tappedAt
     FROM stale_done_notices ORDER BY tapped_at DESC LIMIT ?`,
    [MAX_NOTICE_COUNT],
  );

export const writeStaleDoneNotice = async (sql: SqlExecutor, notice: StaleDoneRow): Promise<void> => {
  await sql.run(
    'INSERT OR REPLACE INTO stale_done_notices (occurrence_id, source_id, due_date, tapped_at) VALUES (?, ?, ?, ?)',
    [notice.id, notice.sourceId, notice.dueDate, notice.tappedAt],
  );
};

export const deleteStaleDoneNotice = async (sql: SqlExecutor, occurrenceId: string): Promise<void> => {
  await sql.run('DELETE FROM stale_done_notices WHERE occurrence_id = ?', [occurrenceId]);
};
