import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { DATA_EXPORT_FORMAT } from '../../constants/imports';
import type { BackupContents, Dataset, DatasetTable } from '../../types/backup';
import type { SqlValue } from '../../types/sql';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a cell with a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const BOOKKEEPING_TABLES = ['dataset', 'applied_actions', 'dose_reversals', 'snoozes', 'stale_done_notices'];

/** The layout is specified in docs/formats/export.md. */
export const formatJsonExport = ({ createdAt, dataset }: BackupContents): string =>
  JSON.stringify({ format: DATA_EXPORT_FORMAT, createdAt, dataset });

/** The column `name` gets the first non-empty one of `parentColumns` in the row that `foreignKey` refers to. */
type ParentColumn = { foreignKey: string; name: string; parent?: DatasetTable; parentColumns: string[] };

/** Lets a row be read without looking an id up in another file. */
const appendParentColumn = (
  table: DatasetTable,
  { foreignKey, name, parent, parentColumns }: ParentColumn,
): DatasetTable => {
  const keyIndex = table.columns.indexOf(foreignKey);
  if (keyIndex === -1 || !parent) return table;
  const readCell = (row: SqlValue[], column: string) => row[parent.columns.indexOf(column)] ?? null;
  const valuesById = new Map(
    parent.rows.map((row) => [
      readCell(row, 'id'),
      parentColumns.map((column) => readCell(row, column)).find(Boolean),
    ]),
  );
  return {
    columns: [...table.columns, name],
    rows: table.rows.map((row) => [...row, valuesById.get(row[keyIndex] ?? null) ?? null]),
  };
};

const formatCsv = ({ columns, rows }: DatasetTable): string => {
  const isInstantColumn = columns.map((column) => /_(at|since)$/.test(column));
  const data = rows.map((row) =>
    row.map((value, index) =>
      isInstantColumn[index] && typeof value === 'number' ? new Date(value).toISOString() : value,
    ),
  );
  const quotes = (value: SqlValue) => typeof value === 'string';
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields: columns, data }, { escapeFormulae: FORMULA_PATTERN, quotes })
  );
};

/** A zip with one CSV file for each table that holds the user's data. */
export const formatCsvExport = ({ tables }: Dataset): Uint8Array => {
  const parentColumns: ParentColumn[] = [
    { foreignKey: 'source_id', name: 'source_name', parent: tables.sources, parentColumns: ['name', 'type'] },
    { foreignKey: 'entry_id', name: 'entry_date', parent: tables.journal_entries, parentColumns: ['date'] },
    { foreignKey: 'report_id', name: 'report_date', parent: tables.lab_reports, parentColumns: ['date'] },
  ];
  const files = Object.entries(tables)
    .filter(([name, { rows }]) => rows.length > 0 && !BOOKKEEPING_TABLES.includes(name))
    .map(([name, table]) => [
      `${name}.csv`,
      strToU8(formatCsv(parentColumns.reduce(appendParentColumn, table))),
    ]);
  return zipSync(Object.fromEntries(files), { level: 1 });
};
