import type { HotFlash } from '../types/journal';
import type { SqlExecutor } from '../types/sql';
import type { DateRange } from '../types/time';
import { insertRows } from './insertRows';

/** Oldest first. */
export const listHotFlashes = (sql: SqlExecutor, range: DateRange): Promise<HotFlash[]> =>
  sql.getAll('SELECT id, date, time FROM hot_flashes WHERE date BETWEEN ? AND ? ORDER BY date, time', [
    range.startDate,
    range.endDate,
  ]);

/** Replaces a hot flash with the same id. */
export const writeHotFlashes = async (sql: SqlExecutor, hotFlashes: HotFlash[]): Promise<void> => {
  await insertRows(sql, {
    table: 'hot_flashes',
    columns: ['id', 'date', 'time'],
    rows: hotFlashes.map(({ id, date, time }) => [id, date, time]),
    conflictClause: 'ON CONFLICT DO UPDATE SET date = excluded.date, time = excluded.time',
  });
};

export const deleteHotFlash = async (sql: SqlExecutor, id: string): Promise<void> => {
  await sql.run('DELETE FROM hot_flashes WHERE id = ?', [id]);
};
