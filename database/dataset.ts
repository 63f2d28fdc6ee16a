import type { Dataset, DatasetTable } from '../types/backup';
import type { SqlExecutor, SqlValue } from '../types/sql';

export const quoteIdentifier = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export type SchemaObject = { name: string; sql: string };

/** Lists the app's own objects of one type, in the order of their creation. */
export const listSchemaObjects = (
  sql: SqlExecutor,
  type: 'table' | 'view' | 'trigger',
): Promise<SchemaObject[]> =>
  sql.getAll(
    "SELECT name, sql FROM sqlite_master WHERE type = ? AND name NOT GLOB 'sqlite_*' ORDER BY rowid",
    [type],
  );

/** Generated columns are not listed. */
export const listColumnNames = async (sql: SqlExecutor, tableName: string): Promise<string[]> =>
  (await sql.getAll<{ name: string }>('SELECT name FROM pragma_table_info(?) ORDER BY cid', [tableName])).map(
    ({ name }) => name,
  );

const readTable = async (sql: SqlExecutor, tableName: string): Promise<DatasetTable> => {
  const columns = await listColumnNames(sql, tableName);
  // NOT INDEXED returns the rows in rowid order, which some lists are sorted by.
  const records = await sql.getAll<Record<string, SqlValue>>(
    `SELECT * FROM ${quoteIdentifier(tableName)} NOT INDEXED`,
  );
  return { columns, rows: records.map((record) => columns.map((column) => record[column] ?? null)) };
};

/** Reads the tables and columns from the schema, so a new one is included without a change here. */
export const readDataset = async (sql: SqlExecutor): Promise<Dataset> => {
  const [versionRow] = await sql.getAll<{ user_version: number }>('PRAGMA user_version');
  const tables: Dataset['tables'] = {};
  for (const { name } of await listSchemaObjects(sql, 'table')) tables[name] = await readTable(sql, name);
  return { schemaVersion: versionRow?.user_version ?? 0, tables };
};
