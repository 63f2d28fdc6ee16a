import type { ImportRecord, ImportSummary } from '../types/imports';
import type { SqlExecutor } from '../types/sql';

/** Newest first. */
export const listImports = (sql: SqlExecutor): Promise<ImportSummary[]> =>
  sql.getAll(
    `SELECT id, source, imported_at AS importedAt,
       (SELECT count(*) FROM cycle_days WHERE import_id = imports.id) AS dayCount,
       (SELECT count(*) FROM journal_entries WHERE import_id = imports.id) AS entryCount
     FROM imports ORDER BY imported_at DESC, rowid DESC`,
  );

export const insertImport = async (sql: SqlExecutor, record: ImportRecord): Promise<void> => {
  await sql.run('INSERT INTO imports (id, source, imported_at) VALUES (?, ?, ?)', [
    record.id,
    record.source,
    record.importedAt,
  ]);
};

export const deleteImport = async (sql: SqlExecutor, id: string): Promise<void> => {
  await sql.run('DELETE FROM imports WHERE id = ?', [id]);
};
