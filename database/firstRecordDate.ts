import type { SqlExecutor } from '../types/sql';
import type { LocalDate } from '../types/time';

/** The earliest date of anything that a report can show. Null when nothing is recorded. */
export const readFirstRecordDate = async (sql: SqlExecutor): Promise<LocalDate | null> => {
  const [row] = await sql.getAll<{ date: LocalDate | null }>(
    `SELECT min(date) AS date FROM (
       SELECT min(date) AS date FROM dose_events
       UNION ALL SELECT min(date) FROM journal_entries
       UNION ALL SELECT min(date) FROM cycle_days
       UNION ALL SELECT min(date) FROM hot_flashes
       UNION ALL SELECT min(date) FROM lab_reports
       UNION ALL SELECT min(date) FROM checkups
       UNION ALL SELECT substr(min(at), 1, 10) FROM appointments)`,
  );
  return row?.date ?? null;
};
