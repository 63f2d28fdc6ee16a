import type { DoseEvent, DoseOutcome } from '../types/dose';
import type { Period } from '../types/schedule';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, Instant } from '../types/time';
import { insertRows } from './insertRows';

type DoseEventRow = Omit<DoseEvent, 'isAnchorConfirmed'> & { isAnchorConfirmed: number };

const COLUMNS: Record<keyof DoseEvent, string> = {
  id: 'id',
  sourceId: 'source_id',
  stepId: 'step_id',
  dueDate: 'due_date',
  dueTime: 'due_time',
  dueAt: 'due_at',
  date: 'date',
  action: 'action',
  cadence: 'cadence',
  dose: 'dose',
  intervalIndex: 'interval_index',
  courseId: 'course_id',
  status: 'status',
  doneAt: 'done_at',
  updatedAt: 'updated_at',
  site: 'site',
  durationMinutes: 'duration_minutes',
  note: 'note',
  supplyUnits: 'supply_units',
  isAnchorConfirmed: 'is_anchor_confirmed',
};
const FIELDS = Object.keys(COLUMNS) as (keyof DoseEvent)[];
// One JSON value per row crosses from native code in half the time of twenty columns.
const JSON_VALUES = { ...COLUMNS, isAnchorConfirmed: "json(iif(is_anchor_confirmed, 'true', 'false'))" };
const JSON_MEMBERS = FIELDS.map((field) => `'${field}', ${JSON_VALUES[field]}`).join(', ');
const SELECT_EVENTS = `SELECT json_object(${JSON_MEMBERS}) AS json FROM dose_events`;

const selectEvents = async (
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<DoseEvent[]> => {
  const rows = await sql.getAll<{ json: string }>(`${SELECT_EVENTS} ${clause}`, parameters);
  return rows.map(({ json }) => JSON.parse(json) as DoseEvent);
};

const selectEvent = async (
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<DoseEvent | null> => (await selectEvents(sql, `${clause} LIMIT 1`, parameters))[0] ?? null;

export const readDoseEvent = (sql: SqlExecutor, occurrenceId: string): Promise<DoseEvent | null> =>
  selectEvent(sql, 'WHERE id = ?', [occurrenceId]);

export const listDoseEventsById = (sql: SqlExecutor, occurrenceIds: string[]): Promise<DoseEvent[]> =>
  selectEvents(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(occurrenceIds)]);

/** The last dose completed at or before `maxDoneAt`. */
export const readLastDoneEvent = (
  sql: SqlExecutor,
  sourceId: string,
  maxDoneAt: Instant = Number.MAX_SAFE_INTEGER,
): Promise<DoseEvent | null> =>
  selectEvent(sql, 'WHERE source_id = ? AND done_at <= ? ORDER BY done_at DESC', [sourceId, maxDoneAt]);

export const readLatestIntervalEvent = (sql: SqlExecutor, sourceId: string): Promise<DoseEvent | null> =>
  selectEvent(
    sql,
    'WHERE source_id = ? AND interval_index IS NOT NULL ORDER BY date DESC, interval_index DESC',
    [sourceId],
  );

export const readIntervalEvent = (
  sql: SqlExecutor,
  sourceId: string,
  stepId: string,
): Promise<DoseEvent | null> =>
  selectEvent(sql, 'WHERE source_id = ? AND step_id = ? AND interval_index IS NOT NULL ORDER BY date DESC', [
    sourceId,
    stepId,
  ]);

/** The events that are listed on a date in the range, oldest first. */
export const listDoseEventsInRange = (
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
  sourceId?: string,
): Promise<DoseEvent[]> =>
  sourceId === undefined
    ? selectEvents(sql, 'WHERE date BETWEEN ? AND ? ORDER BY date, due_at', [startDate, endDate])
    : selectEvents(sql, 'WHERE source_id = ? AND date BETWEEN ? AND ? ORDER BY date, due_at', [
        sourceId,
        startDate,
        endDate,
      ]);

const SELECT_COURSE_ROWIDS =
  'UNION ALL SELECT rowid FROM dose_events WHERE course_id IN (SELECT value FROM json_each(?))';

/** The events that are due or listed in the range, and those of `courseIds`. */
export const listHistoryEvents = (
  sql: SqlExecutor,
  sourceId: string,
  { startDate, endDate }: DateRange,
  courseIds: string[],
): Promise<DoseEvent[]> =>
  selectEvents(
    sql,
    `WHERE rowid IN (
       SELECT rowid FROM dose_events WHERE source_id = ? AND due_date BETWEEN ? AND ?
       UNION ALL SELECT rowid FROM dose_events WHERE source_id = ? AND date BETWEEN ? AND ?
       ${courseIds.length > 0 ? SELECT_COURSE_ROWIDS : ''})`,
    [
      sourceId,
      startDate,
      endDate,
      sourceId,
      startDate,
      endDate,
      ...(courseIds.length > 0 ? [JSON.stringify(courseIds)] : []),
    ],
  );

/** Newest first. `before` is the last event of the previous page. */
export const listDoseEventPage = (
  sql: SqlExecutor,
  sourceId: string,
  { limit, before }: { limit: number; before?: DoseEvent },
): Promise<DoseEvent[]> =>
  selectEvents(
    sql,
    `WHERE source_id = ? ${before ? 'AND (date, due_at, id) < (?, ?, ?)' : ''}
     ORDER BY date DESC, due_at DESC, id DESC LIMIT ?`,
    [sourceId, ...(before ? [before.date, before.dueAt, before.id] : []), limit],
  );

export const countDoseEvents = async (
  sql: SqlExecutor,
  sourceId: string,
  range?: DateRange,
): Promise<Record<DoseOutcome, number>> => {
  const rows = await sql.getAll<{ status: DoseOutcome; eventCount: number }>(
    `SELECT status, count(*) AS eventCount FROM dose_events
     WHERE source_id = ? ${range ? 'AND date BETWEEN ? AND ?' : ''} GROUP BY status`,
    [sourceId, ...(range ? [range.startDate, range.endDate] : [])],
  );
  const counts = { done: 0, skipped: 0, missed: 0 };
  for (const { status, eventCount } of rows) counts[status] = eventCount;
  return counts;
};

export const insertDoseEvents = async (sql: SqlExecutor, events: DoseEvent[]): Promise<void> => {
  const rows = events.map((event): DoseEventRow => ({
    ...event,
    isAnchorConfirmed: Number(event.isAnchorConfirmed),
  }));
  await insertRows(sql, {
    table: 'dose_events',
    columns: Object.values(COLUMNS),
    rows: rows.map((row) => FIELDS.map((field) => row[field])),
  });
};

export const deleteDoseEvent = async (sql: SqlExecutor, occurrenceId: string): Promise<void> => {
  await sql.run('DELETE FROM dose_events WHERE id = ?', [occurrenceId]);
};

export const writeDoseEvent = async (sql: SqlExecutor, event: DoseEvent): Promise<void> => {
  await deleteDoseEvent(sql, event.id);
  await insertDoseEvents(sql, [event]);
};

/** Replaces the dose text of the events in `period` that still have `oldDose`. */
export const correctEventDoses = async (
  sql: SqlExecutor,
  sourceId: string,
  { period, oldDose, newDose }: { period: Period; oldDose: string; newDose: string },
): Promise<void> => {
  await sql.run(
    `UPDATE dose_events SET dose = ?
     WHERE source_id = ? AND dose = ? AND due_date || 'T' || due_time >= ?
       AND (? IS NULL OR due_date || 'T' || due_time < ?)`,
    [newDose, sourceId, oldDose, period.startsAt, period.endsAt, period.endsAt],
  );
};
