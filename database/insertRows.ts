import type { SqlExecutor, SqlValue } from '../types/sql';

const ROWS_PER_STATEMENT = 200;

type InsertOptions = {
  /** `table` and `columns` are interpolated into SQL. They must come from code or the schema, never from input. */
  table: string;
  columns: readonly string[];
  rows: readonly (readonly SqlValue[])[];
  /** Such as `ON CONFLICT DO NOTHING`. */
  conflictClause?: string;
};

/** Inserts in batches, because each statement crosses the native bridge. Returns the number of changed rows. */
export const insertRows = async (
  sql: SqlExecutor,
  { table, columns, rows, conflictClause = '' }: InsertOptions,
): Promise<number> => {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  let changedRowCount = 0;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    changedRowCount += await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${placeholders} ${conflictClause}`,
      batch.flat(),
    );
  }
  return changedRowCount;
};
