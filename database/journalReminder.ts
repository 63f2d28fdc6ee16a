import type { SqlExecutor } from '../types/sql';
import type { LocalTime } from '../types/time';

/** Null when the daily reminder is off. */
export const readJournalReminderTime = async (sql: SqlExecutor): Promise<LocalTime | null> => {
  const [row] = await sql.getAll<{ time: LocalTime }>('SELECT time FROM journal_reminder');
  return row?.time ?? null;
};

export const writeJournalReminderTime = async (sql: SqlExecutor, time: LocalTime | null): Promise<void> => {
  if (time === null) await sql.run('DELETE FROM journal_reminder WHERE id = 1');
  else await sql.run('INSERT OR REPLACE INTO journal_reminder (id, time) VALUES (1, ?)', [time]);
};
