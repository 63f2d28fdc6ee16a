import type { Appointment } from '../types/care';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, LocalDateTime } from '../types/time';
import { groupByKey } from '../utils/groupByKey';
import { joinDateTime } from '../utils/localDate';
import { listQuestionsOfAppointments } from './questions';

type AppointmentRow = Omit<Appointment, 'questions'>;

const selectAppointments = async (
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<Appointment[]> => {
  const rows = await sql.getAll<AppointmentRow>(`SELECT * FROM appointments ${clause}`, parameters);
  if (rows.length === 0) return [];
  const questions = await listQuestionsOfAppointments(
    sql,
    rows.map(({ id }) => id),
  );
  const questionsByAppointmentId = groupByKey(questions, ({ appointmentId }) => appointmentId);
  return rows.map((row) => ({ ...row, questions: questionsByAppointmentId.get(row.id) ?? [] }));
};

export const readAppointment = async (sql: SqlExecutor, id: string): Promise<Appointment | null> =>
  (await selectAppointments(sql, 'WHERE id = ?', [id]))[0] ?? null;

/** Earliest first. */
export const listAppointmentsInRange = (sql: SqlExecutor, range: DateRange): Promise<Appointment[]> =>
  selectAppointments(sql, 'WHERE at BETWEEN ? AND ? ORDER BY at, id', [
    joinDateTime(range.startDate, '00:00'),
    joinDateTime(range.endDate, '23:59'),
  ]);

/** Earliest first. `after` is exclusive. */
export const listAppointmentsAfter = (
  sql: SqlExecutor,
  after: LocalDateTime,
  limit: number,
): Promise<Appointment[]> => selectAppointments(sql, 'WHERE at > ? ORDER BY at, id LIMIT ?', [after, limit]);

/** Latest first. `until` is inclusive. */
export const listAppointmentsUntil = (
  sql: SqlExecutor,
  until: LocalDateTime,
  limit: number,
): Promise<Appointment[]> =>
  selectAppointments(sql, 'WHERE at <= ? ORDER BY at DESC, id DESC LIMIT ?', [until, limit]);

export const upsertAppointment = async (
  sql: SqlExecutor,
  { id, at, label }: Pick<Appointment, 'id' | 'at' | 'label'>,
): Promise<void> => {
  await sql.run(
    `INSERT INTO appointments (id, at, label) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET at = excluded.at, label = excluded.label`,
    [id, at, label],
  );
};

export const updateDiscussion = (sql: SqlExecutor, id: string, discussed: string): Promise<number> =>
  sql.run('UPDATE appointments SET discussed = ? WHERE id = ?', [discussed, id]);

export const deleteAppointmentRow = (sql: SqlExecutor, id: string): Promise<number> =>
  sql.run('DELETE FROM appointments WHERE id = ?', [id]);
