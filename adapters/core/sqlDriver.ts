import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { unlockConnection } from '../../database/unlockConnection';
import type { SqlConnection, SqlDriver } from '../../types/sql';

const DATABASE_NAME = 'rondel.db';

/** SQLite/ in the document directory is expo-sqlite's default directory on both platforms. */
const getDatabaseFile = (suffix = '') => new File(Paths.document, 'SQLite', DATABASE_NAME + suffix);

export const sqlDriver: SqlDriver = {
  hasDatabase: async () => getDatabaseFile().exists,

  openConnection: async (keyHex) => {
    // A cached connection could belong to an earlier JavaScript runtime, with its transaction still open.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    const connection: SqlConnection = {
      run: async (statement, parameters = []) =>
        (await database.runAsync(statement, [...parameters])).changes,
      getAll: (statement, parameters = []) => database.getAllAsync(statement, [...parameters]),
      executeScript: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
    await unlockConnection(connection, keyHex);
    return connection;
  },

  // deleteDatabaseAsync leaves the write-ahead log behind on Android. The main file goes last, so that
  // an interruption cannot pair a new database with an old log.
  deleteDatabase: async () => {
    for (const file of ['-wal', '-shm', '-journal', ''].map((suffix) => getDatabaseFile(suffix))) {
      if (file.exists) file.delete();
    }
  },
};
