import type { CycleStartOverride } from '../types/cycle';
import type { SqlExecutor } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';

/** Oldest first. */
export const listCycleStartOverrides = (sql: SqlExecutor, range: DateRange): Promise<CycleStartOverride[]> =>
  sql.getAll('SELECT date, kind FROM cycle_start_overrides WHERE date BETWEEN ? AND ? ORDER BY date', [
    range.startDate,
    range.endDate,
  ]);

export const writeCycleStartOverride = async (
  sql: SqlExecutor,
  { date, kind }: CycleStartOverride,
): Promise<void> => {
  await sql.run('INSERT OR REPLACE INTO cycle_start_overrides (date, kind) VALUES (?, ?)', [date, kind]);
};

export const deleteCycleStartOverride = async (sql: SqlExecutor, date: LocalDate): Promise<void> => {
  await sql.run('DELETE FROM cycle_start_overrides WHERE date = ?', [date]);
};
