import type { Dataset } from '../types/backup';
import type { SqlExecutor } from '../types/sql';
import { getSum } from '../utils/statistics';
import { listColumnNames, listSchemaObjects, quoteIdentifier } from './dataset';
import { NewerSchemaError } from './errors';
import { insertRows } from './insertRows';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export class InvalidDatasetError extends Error {
  override name = 'InvalidDatasetError';
}

type ReplaceOptions = {
  migrations?: readonly string[];
  /** Called after each table with the fraction of all rows that has been inserted. */
  onProgress?: (fraction: number) => void;
};

const assertSameNames = (subject: string, actualNames: string[], expectedNames: string[]): void => {
  const actual = JSON.stringify([...actualNames].sort());
  const expected = JSON.stringify([...expectedNames].sort());
  if (actual !== expected)
    throw new InvalidDatasetError(`${subject}: expected=${expected}, actual=${actual}`);
};

const dropSchemaObjects = async (sql: SqlExecutor, type: 'table' | 'view' | 'trigger') => {
  const objects = await listSchemaObjects(sql, type);
  for (const { name } of objects) await sql.executeScript(`DROP ${type} ${quoteIdentifier(name)}`);
  return objects;
};

const insertTables = async (sql: SqlExecutor, { tables }: Dataset, { onProgress }: ReplaceOptions) => {
  const tableNames = (await listSchemaObjects(sql, 'table')).map(({ name }) => name);
  assertSameNames('tables', Object.keys(tables), tableNames);
  // The dataset already contains the rows that triggers derived.
  const triggers = await dropSchemaObjects(sql, 'trigger');

  const totalRowCount = getSum(Object.values(tables).map(({ rows }) => rows.length));
  let insertedRowCount = 0;
  for (const [tableName, { columns, rows }] of Object.entries(tables)) {
    assertSameNames(`columns of table=${tableName}`, columns, await listColumnNames(sql, tableName));
    const table = quoteIdentifier(tableName);
    // A migration can insert default rows.
    await sql.run(`DELETE FROM ${table}`);
    insertedRowCount += await insertRows(sql, { table, columns: columns.map(quoteIdentifier), rows });
    onProgress?.(insertedRowCount / Math.max(1, totalRowCount));
  }
  for (const trigger of triggers) await sql.executeScript(trigger.sql);
};

/** Creates the schema of the dataset's version, fills it, and applies the later migrations to those rows. */
const rebuildDatabase = async (sql: SqlExecutor, dataset: Dataset, options: ReplaceOptions) => {
  const { schemaVersion } = dataset;
  const { migrations = MIGRATIONS } = options;
  if (schemaVersion > migrations.length) throw new NewerSchemaError(schemaVersion, migrations.length);

  await dropSchemaObjects(sql, 'view');
  await dropSchemaObjects(sql, 'table');
  for (const script of migrations.slice(0, schemaVersion)) await sql.executeScript(script);
  await insertTables(sql, dataset, options);
  for (const script of migrations.slice(schemaVersion)) await sql.executeScript(script);

  const violations = await sql.getAll('PRAGMA foreign_key_check');
  if (violations.length > 0) throw new InvalidDatasetError(`foreignKeyViolationCount=${violations.length}`);
};

/** With foreign keys on, DROP TABLE cascades. The pragma has no effect inside a transaction. */
const runWithoutForeignKeys = async (sql: SqlExecutor, operation: () => Promise<void>): Promise<void> => {
  await sql.executeScript('PRAGMA foreign_keys = OFF');
  try {
    await operation();
  } finally {
    await sql.executeScript('PRAGMA foreign_keys = ON');
  }
};

/** Replaces every table in one transaction of its own, so call it from `database.read`. */
export const replaceDataset = (
  sql: SqlExecutor,
  dataset: Dataset,
  options: ReplaceOptions = {},
): Promise<void> =>
  runWithoutForeignKeys(sql, () => runTransaction(sql, () => rebuildDatabase(sql, dataset, options)));

/** Rejects when `replaceDataset` would. It runs the same statements and rolls them back. */
export const validateDataset = (
  sql: SqlExecutor,
  dataset: Dataset,
  options: ReplaceOptions = {},
): Promise<void> =>
  runWithoutForeignKeys(sql, () =>
    runTransaction(sql, async () => {
      await sql.executeScript('SAVEPOINT validation');
      await rebuildDatabase(sql, dataset, options);
      await sql.executeScript('ROLLBACK TO validation');
    }),
  );
