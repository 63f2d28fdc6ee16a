import type { SqlExecutor } from '../types/sql';

export const runTransaction = async <Result>(
  sql: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> => {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
};
