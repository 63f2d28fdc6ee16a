import type { LabReport } from '../types/care';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';
import { groupByKey } from '../utils/groupByKey';
import { listLabResultsOfReports } from './labResults';

type LabReportRow = Omit<LabReport, 'results'>;

const LATEST_FIRST = 'ORDER BY date DESC, draw_time DESC, id DESC';

const selectLabReports = async (
  sql: SqlExecutor,
  clause: string,
  parameters: SqlValue[],
): Promise<LabReport[]> => {
  const rows = await sql.getAll<LabReportRow>(
    `SELECT id, date, draw_time AS drawTime, time_zone AS timeZone, source FROM lab_reports ${clause}`,
    parameters,
  );
  const results = await listLabResultsOfReports(
    sql,
    rows.map(({ id }) => id),
  );
  const resultsByReportId = groupByKey(results, ({ reportId }) => reportId);
  return rows.map((row) => ({ ...row, results: resultsByReportId.get(row.id) ?? [] }));
};

export const readLabReport = async (sql: SqlExecutor, id: string): Promise<LabReport | null> =>
  (await selectLabReports(sql, 'WHERE id = ?', [id]))[0] ?? null;

export const listLatestLabReports = (sql: SqlExecutor, limit: number): Promise<LabReport[]> =>
  selectLabReports(sql, `${LATEST_FIRST} LIMIT ?`, [limit]);

/** Latest first. */
export const listLabReportsInRange = (sql: SqlExecutor, range: DateRange): Promise<LabReport[]> =>
  selectLabReports(sql, `WHERE date BETWEEN ? AND ? ${LATEST_FIRST}`, [range.startDate, range.endDate]);

export const readLastLabDate = async (sql: SqlExecutor): Promise<LocalDate | null> => {
  const [row] = await sql.getAll<{ date: LocalDate | null }>('SELECT max(date) AS date FROM lab_reports');
  return row?.date ?? null;
};

/** An edit keeps the report's zone and source. */
export const upsertLabReport = async (sql: SqlExecutor, report: LabReportRow): Promise<void> => {
  await sql.run(
    `INSERT INTO lab_reports (id, date, draw_time, time_zone, source) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, draw_time = excluded.draw_time`,
    [report.id, report.date, report.drawTime, report.timeZone, report.source],
  );
};

export const deleteLabReportRow = (sql: SqlExecutor, id: string): Promise<number> =>
  sql.run('DELETE FROM lab_reports WHERE id = ?', [id]);
