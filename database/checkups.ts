import { MAX_DATE, MIN_DATE } from '../constants/cycle';
import type { Checkup, CheckupInput, CheckupSeriesKey, CheckupType, CompletedCheckup } from '../types/care';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, LocalDate, LocalDateTime } from '../types/time';

const ALL_DATES: DateRange = { startDate: MIN_DATE, endDate: MAX_DATE };

type CheckupRow = {
  id: string;
  type: CheckupType;
  name: string;
  date: LocalDate | null;
  result: string;
  next_date: LocalDate | null;
  appointment_id: string | null;
  appointment_at: LocalDateTime | null;
};

/** A plan without a date ranks by the day it was saved, so a checkup from that day on replaces it. */
const getRankColumns = (alias: string) =>
  `coalesce(${alias}.date, substr(${alias}.saved_at, 1, 10)), ${alias}.saved_at, ${alias}.rowid`;

const IS_LATEST_OF_SERIES = `NOT EXISTS (
  SELECT 1 FROM checkups AS other
  WHERE other.type = checkups.type AND other.name = checkups.name
    AND (${getRankColumns('other')}) > (${getRankColumns('checkups')}))`;

const toCheckup = (row: CheckupRow): Checkup => ({
  id: row.id,
  type: row.type,
  name: row.name,
  date: row.date,
  result: row.result,
  nextDate: row.next_date,
  appointment:
    row.appointment_id && row.appointment_at ? { id: row.appointment_id, at: row.appointment_at } : null,
});

const selectCheckups = async (
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[] = [],
): Promise<Checkup[]> => {
  const rows = await sql.getAll<CheckupRow>(
    `SELECT checkups.*, appointments.at AS appointment_at
     FROM checkups LEFT JOIN appointments ON appointments.id = appointment_id ${clause}`,
    parameters,
  );
  return rows.map(toCheckup);
};

export const readCheckup = async (sql: SqlExecutor, id: string): Promise<Checkup | null> =>
  (await selectCheckups(sql, 'WHERE checkups.id = ?', [id]))[0] ?? null;

/** The record of each series whose next date applies, by next date. Those without one come last. */
export const listLatestCheckups = (sql: SqlExecutor): Promise<Checkup[]> =>
  selectCheckups(sql, `WHERE ${IS_LATEST_OF_SERIES} ORDER BY next_date NULLS LAST, type, name`);

/** The latest records that are due from `startDate` on and have no appointment, earliest first. */
export const listUnbookedCheckups = (
  sql: SqlExecutor,
  startDate: LocalDate,
  limit: number,
): Promise<Checkup[]> =>
  selectCheckups(
    sql,
    `WHERE next_date >= ? AND appointment_id IS NULL AND ${IS_LATEST_OF_SERIES} ORDER BY next_date LIMIT ?`,
    [startDate, limit],
  );

export const readLatestCheckup = async (
  sql: SqlExecutor,
  { type, name }: CheckupSeriesKey,
): Promise<Checkup | null> =>
  (await selectCheckups(sql, `WHERE type = ? AND name = ? AND ${IS_LATEST_OF_SERIES}`, [type, name]))[0] ??
  null;

const isCompleted = (checkup: Checkup): checkup is CompletedCheckup => checkup.date !== null;

/** The checkups of a series that took place in `range`, latest first. A negative `limit` lists all. */
export const listCheckupHistory = async (
  sql: SqlExecutor,
  { type, name }: CheckupSeriesKey,
  { limit = -1, range = ALL_DATES }: { limit?: number; range?: DateRange },
): Promise<CompletedCheckup[]> => {
  const checkups = await selectCheckups(
    sql,
    `WHERE type = ? AND name = ? AND date BETWEEN ? AND ?
     ORDER BY date DESC, saved_at DESC, checkups.rowid DESC LIMIT ?`,
    [type, name, range.startDate, range.endDate, limit],
  );
  return checkups.filter(isCompleted);
};

/** An edit that changes the next date detaches the appointment booked for the old one. */
export const upsertCheckup = async (
  sql: SqlExecutor,
  id: string,
  { type, name, date, result, nextDate }: CheckupInput,
  savedAt: LocalDateTime,
): Promise<void> => {
  await sql.run(
    `INSERT INTO checkups (id, type, name, date, result, next_date, saved_at) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       type = excluded.type, name = excluded.name, date = excluded.date, result = excluded.result,
       next_date = excluded.next_date,
       appointment_id = CASE WHEN next_date IS excluded.next_date THEN appointment_id END`,
    [id, type, name, date, result, nextDate, savedAt],
  );
};

export const updateCheckupAppointment = (
  sql: SqlExecutor,
  id: string,
  appointmentId: string,
): Promise<number> => sql.run('UPDATE checkups SET appointment_id = ? WHERE id = ?', [appointmentId, id]);

export const deleteCheckupRow = (sql: SqlExecutor, id: string): Promise<number> =>
  sql.run('DELETE FROM checkups WHERE id = ?', [id]);
