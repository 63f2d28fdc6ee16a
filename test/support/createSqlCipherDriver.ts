import { existsSync, rmSync } from 'node:fs';
import { Database } from '@signalapp/sqlcipher';
import { unlockConnection } from '../../database/unlockConnection';
import type { SqlConnection, SqlDriver, SqlValue } from '../../types/sql';

/** Prepares and finalizes a statement per call, as expo-sqlite's runAsync and getAllAsync do. */
const createConnection = (filePath: string): SqlConnection => {
  const database = new Database(filePath);
  const withStatement = <Result>(
    text: string,
    operation: (statement: ReturnType<Database['prepare']>) => Result,
  ) => {
    const statement = database.prepare(text);
    try {
      return operation(statement);
    } finally {
      statement.close();
    }
  };
  return {
    run: async (text, parameters = []) =>
      withStatement(text, (statement) => statement.run([...parameters]).changes),
    getAll: async <Row>(text: string, parameters: readonly SqlValue[] = []) =>
      withStatement(
        text,
        (statement) => statement.all([...parameters]).map((row) => ({ ...(row as object) })) as Row[],
      ),
    executeScript: async (script) => database.exec(script),
    close: async () => database.close(),
  };
};

/** Real SQLCipher on the file at `filePath`, for tests and the benchmark. */
export const createSqlCipherDriver = (filePath: string): SqlDriver & { filePath: string } => ({
  filePath,
  hasDatabase: async () => existsSync(filePath),
  openConnection: async (keyHex) => {
    const connection = createConnection(filePath);
    await unlockConnection(connection, keyHex);
    return connection;
  },
  deleteDatabase: async () =>
    ['-wal', '-shm', '-journal', ''].forEach((suffix) => rmSync(filePath + suffix, { force: true })),
});
