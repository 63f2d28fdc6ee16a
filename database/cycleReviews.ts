import type { CycleReview } from '../types/cycle';
import type { SqlExecutor } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';
import { insertRows } from './insertRows';

/** Oldest first. */
export const listCycleReviews = (sql: SqlExecutor, range: DateRange): Promise<CycleReview[]> =>
  sql.getAll(
    `SELECT start_date AS startDate, status, import_id AS importId FROM cycle_reviews
     WHERE start_date BETWEEN ? AND ? ORDER BY start_date`,
    [range.startDate, range.endDate],
  );

/** Keeps a review that is already recorded. Returns the number of inserted reviews. */
export const insertCycleReviews = (sql: SqlExecutor, reviews: CycleReview[]): Promise<number> =>
  insertRows(sql, {
    table: 'cycle_reviews',
    columns: ['start_date', 'status', 'import_id'],
    rows: reviews.map((review) => [review.startDate, review.status, review.importId]),
    conflictClause: 'ON CONFLICT DO NOTHING',
  });

export const deleteCycleReview = async (sql: SqlExecutor, startDate: LocalDate): Promise<void> => {
  await sql.run('DELETE FROM cycle_reviews WHERE start_date = ?', [startDate]);
};

/** Returns the number of deleted reviews. */
export const deleteImportedCycleReviews = (sql: SqlExecutor, importId: string): Promise<number> =>
  sql.run('DELETE FROM cycle_reviews WHERE import_id = ?', [importId]);
