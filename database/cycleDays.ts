import type { BleedingLevel, CycleDay } from '../types/cycle';
import type { SqlExecutor } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';
import { insertRows } from './insertRows';

type CycleDayRow = { date: string; bleeding: BleedingLevel; is_menstrual: number; import_id: string | null };

/** Oldest first. */
export const listCycleDays = async (sql: SqlExecutor, range: DateRange): Promise<CycleDay[]> => {
  const rows = await sql.getAll<CycleDayRow>(
    'SELECT * FROM cycle_days WHERE date BETWEEN ? AND ? ORDER BY date',
    [range.startDate, range.endDate],
  );
  return rows.map((row) => ({
    date: row.date,
    bleeding: row.bleeding,
    isMenstrual: row.is_menstrual === 1,
    importId: row.import_id,
  }));
};

export const readCycleDay = async (sql: SqlExecutor, date: LocalDate): Promise<CycleDay | null> =>
  (await listCycleDays(sql, { startDate: date, endDate: date }))[0] ?? null;

/** The latest `limit` flow dates (light, medium or heavy menstrual bleeding) up to `endDate`, oldest first. */
export const listLatestFlowDates = async (
  sql: SqlExecutor,
  endDate: LocalDate,
  limit: number,
): Promise<LocalDate[]> => {
  const rows = await sql.getAll<{ date: LocalDate }>(
    `SELECT date FROM cycle_days WHERE date <= ? AND bleeding <> 'spotting' AND is_menstrual = 1
     ORDER BY date DESC LIMIT ?`,
    [endDate, limit],
  );
  return rows.map((row) => row.date).reverse();
};

/** Keeps a day that is already recorded. Returns the number of inserted days. */
export const insertCycleDays = (sql: SqlExecutor, days: CycleDay[]): Promise<number> =>
  insertRows(sql, {
    table: 'cycle_days',
    columns: ['date', 'bleeding', 'is_menstrual', 'import_id'],
    rows: days.map((day) => [day.date, day.bleeding, Number(day.isMenstrual), day.importId]),
    conflictClause: 'ON CONFLICT DO NOTHING',
  });

export const deleteCycleDays = async (sql: SqlExecutor, dates: LocalDate[]): Promise<void> => {
  await sql.run('DELETE FROM cycle_days WHERE date IN (SELECT value FROM json_each(?))', [
    JSON.stringify(dates),
  ]);
};

/** Returns the number of deleted days. */
export const deleteImportedCycleDays = (sql: SqlExecutor, importId: string): Promise<number> =>
  sql.run('DELETE FROM cycle_days WHERE import_id = ?', [importId]);
