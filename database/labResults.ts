import type { LabResult, LabTest } from '../types/care';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange } from '../types/time';
import { insertRows } from './insertRows';

const COLUMNS = `lab_results.id, report_id AS reportId, date, source, test, value, unit,
  reference_range AS "range"`;
const TABLES = 'lab_results JOIN lab_reports ON lab_reports.id = report_id';

const selectLabResults = (sql: SqlExecutor, clause: string, parameters: SqlValue[]): Promise<LabResult[]> =>
  sql.getAll<LabResult>(`SELECT ${COLUMNS} FROM ${TABLES} ${clause}`, parameters);

/** Earliest first, and in printed order within a report. */
export const listLabResultsInRange = (sql: SqlExecutor, range: DateRange): Promise<LabResult[]> =>
  selectLabResults(sql, 'WHERE date BETWEEN ? AND ? ORDER BY date, draw_time, report_id, sort_index', [
    range.startDate,
    range.endDate,
  ]);

export const listLabResultsOfReports = (sql: SqlExecutor, reportIds: string[]): Promise<LabResult[]> =>
  selectLabResults(sql, 'WHERE report_id IN (SELECT json_each.value FROM json_each(?)) ORDER BY sort_index', [
    JSON.stringify(reportIds),
  ]);

/** Latest first. `test` ignores letter case. */
export const listLabResultsOfTest = (sql: SqlExecutor, test: string, limit: number): Promise<LabResult[]> =>
  selectLabResults(sql, 'WHERE test = ? ORDER BY date DESC, draw_time DESC LIMIT ?', [test, limit]);

/** Each test with its latest result, by name. */
export const listLabTests = async (sql: SqlExecutor): Promise<LabTest[]> => {
  // SQLite takes the other columns from the row that holds the maximum.
  const rows = await sql.getAll<LabResult & { resultCount: number; drawnAt: string }>(
    `SELECT ${COLUMNS}, count(*) AS resultCount, max(date || coalesce(draw_time, '')) AS drawnAt
     FROM ${TABLES} GROUP BY test ORDER BY test`,
  );
  return rows.map(({ resultCount, drawnAt, ...latest }) => ({ latest, resultCount }));
};

export const replaceLabResults = async (
  sql: SqlExecutor,
  reportId: string,
  results: Pick<LabResult, 'id' | 'test' | 'value' | 'unit' | 'range'>[],
): Promise<void> => {
  await sql.run('DELETE FROM lab_results WHERE report_id = ?', [reportId]);
  await insertRows(sql, {
    table: 'lab_results',
    columns: ['id', 'report_id', 'sort_index', 'test', 'value', 'unit', 'reference_range'],
    rows: results.map(({ id, test, value, unit, range }, index) => [
      id,
      reportId,
      index,
      test,
      value,
      unit,
      range,
    ]),
  });
};
