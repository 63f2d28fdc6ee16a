import type { SqlConnection, SqlExecutor } from '../types/sql';
import { createSerialQueue } from '../utils/createSerialQueue';
import { openDatabase, type DatabaseDependencies } from './openDatabase';
import { runTransaction } from './runTransaction';

type Operation<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * One connection, opened on first use. All calls share one queue, so a read never sees an uncommitted write.
 * An operation that calls `read` or `write` deadlocks: pass its `sql` down instead.
 */
export type Database = {
  open(): Promise<void>;
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
  /** Deletes the database and its key. The next use creates an empty one. */
  erase(): Promise<void>;
};

/** `onChange` is called after each commit that changed a row. */
export const createDatabase = (dependencies: DatabaseDependencies, onChange: () => void): Database => {
  const enqueue = createSerialQueue();
  let connection: SqlConnection | undefined;

  const getConnection = async () => (connection ??= await openDatabase(dependencies));

  const closeConnection = async () => {
    await connection?.close();
    connection = undefined;
  };

  const write = async <Result>(operation: Operation<Result>): Promise<Result> => {
    const sql = await getConnection();
    let changedRowCount = 0;
    const run: SqlExecutor['run'] = async (statement, parameters) => {
      const rowCount = await sql.run(statement, parameters);
      changedRowCount += rowCount;
      return rowCount;
    };
    const result = await runTransaction(sql, () => operation({ ...sql, run }));
    if (changedRowCount > 0) onChange();
    return result;
  };

  return {
    open: () => enqueue(async () => void (await getConnection())),
    read: (operation) => enqueue(async () => operation(await getConnection())),
    write: (operation) => enqueue(() => write(operation)),
    close: () => enqueue(closeConnection),
    erase: () =>
      enqueue(async () => {
        await closeConnection();
        await dependencies.sqlDriver.deleteDatabase();
        await dependencies.secretStore.deleteSecret('databaseKey');
      }),
  };
};
