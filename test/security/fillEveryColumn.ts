import type { SqlExecutor, SqlValue } from '../../types/sql';
import { listTables } from './support';

export type SampleRow = { text: string; integer: number; real: number };

type Column = { cid: number; name: string; type: string };

/** Derives a value that satisfies the column's CHECK constraint from the table's definition. */
const createValue = (definition: string, column: Column, sample: SampleRow, rowIndex: number): SqlValue => {
  const check = new RegExp(`CHECK \\(${column.name} (?:IN \\(\\s*|= |BETWEEN )(?:'(\\w+)'|(\\d+))`).exec(
    definition,
  );
  if (check) return check[1] ?? Number(check[2]);
  if (definition.includes(`json_valid(${column.name})`)) return JSON.stringify(sample);
  if (column.type === 'INTEGER') return sample.integer + rowIndex;
  if (column.type === 'REAL') return sample.real;
  // The prefix makes keys unique, and each later column greater, as `ends_at > starts_at` requires.
  return `${String(column.cid).padStart(2, '0')}/${rowIndex}/${sample.text}`;
};

/** Inserts one row per sample into every table of the schema, with a value in every column. */
export const fillEveryColumn = async (sql: SqlExecutor, samples: SampleRow[]) => {
  for (const table of await listTables(sql)) {
    const columns = await sql.getAll<Column>(`PRAGMA table_info(${table.name})`);
    const foreignKeys = await sql.getAll<{ from: string; table: string }>(
      `PRAGMA foreign_key_list(${table.name})`,
    );
    for (const [rowIndex, sample] of samples.entries()) {
      const values: SqlValue[] = [];
      for (const column of columns) {
        const parentTable = foreignKeys.find(({ from }) => from === column.name)?.table;
        const [parent] = parentTable ? await sql.getAll<{ id: string }>(`SELECT id FROM ${parentTable}`) : [];
        values.push(parent?.id ?? createValue(table.sql, column, sample, rowIndex));
      }
      await sql.run(`INSERT OR REPLACE INTO ${table.name} VALUES (${values.map(() => '?').join()})`, values);
    }
  }
};
