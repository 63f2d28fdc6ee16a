import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { SqlDriver, SqlValue } from '../../types/sql';

const STORAGE_KEY = 'database';

/** sql.js without encryption. It is saved to IndexedDB on each commit, unless saving is paused. */
export const createBrowserSqlDriver = () => {
  let isSavingPaused = false;

  const driver: SqlDriver = {
    hasDatabase: async () => (await get(STORAGE_KEY)) !== undefined,
    deleteDatabase: () => del(STORAGE_KEY),
    openConnection: async () => {
      const { Database } = await initSqlJs();
      const database = new Database(await get<Uint8Array>(STORAGE_KEY));

      const saveDatabase = async () => {
        const bytes = database.export();
        // export() reopens the database, which resets its pragmas.
        database.exec('PRAGMA foreign_keys = ON');
        await set(STORAGE_KEY, bytes);
      };

      return {
        run: async (statement, parameters = []) => database.run(statement, [...parameters]).getRowsModified(),
        getAll: async <Row>(text: string, parameters: readonly SqlValue[] = []) => {
          const statement = database.prepare(text, [...parameters]);
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          statement.free();
          return rows;
        },
        executeScript: async (script) => {
          database.exec(script);
          if (script === 'COMMIT' && !isSavingPaused) await saveDatabase();
        },
        close: async () => {
          await saveDatabase();
          database.close();
        },
      };
    },
  };

  return { ...driver, setSavingPaused: (isPaused: boolean) => void (isSavingPaused = isPaused) };
};
