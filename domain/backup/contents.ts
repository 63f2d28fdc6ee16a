import type { BackupContents, DatasetTable } from '../../types/backup';
import { BackupError } from './BackupError';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isSqlValue = (value: unknown): boolean =>
  value === null || typeof value === 'string' || typeof value === 'number';

// Plain checks instead of a yup schema, which would take seconds for the rows of ten years.
const isTable = (value: unknown): value is DatasetTable => {
  if (!isRecord(value)) return false;
  const { columns, rows } = value;
  return (
    Array.isArray(columns) &&
    columns.every((column) => typeof column === 'string') &&
    Array.isArray(rows) &&
    rows.every((row) => Array.isArray(row) && row.length === columns.length && row.every(isSqlValue))
  );
};

const isBackupContents = (value: unknown): value is BackupContents => {
  if (!isRecord(value) || !isRecord(value.dataset)) return false;
  const { schemaVersion, tables } = value.dataset;
  return (
    Number.isSafeInteger(value.createdAt) &&
    Number.isSafeInteger(schemaVersion) &&
    Number(schemaVersion) >= 1 &&
    isRecord(tables) &&
    Object.values(tables).every(isTable)
  );
};

/** Checks the structure. Names, types and constraints are checked against the schema by the database. */
export const parseBackupContents = (json: string): BackupContents => {
  const value: unknown = JSON.parse(json);
  if (!isBackupContents(value))
    throw new BackupError('damaged', `invalid structure, jsonLength=${json.length}`);
  return value;
};
