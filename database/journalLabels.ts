import type { JournalEntry, JournalLabelKind } from '../types/journal';
import type { SqlExecutor } from '../types/sql';
import { insertRows } from './insertRows';

export const insertJournalLabels = async (sql: SqlExecutor, entries: JournalEntry[]): Promise<void> => {
  await insertRows(sql, {
    table: 'journal_labels',
    columns: ['entry_id', 'kind', 'name', 'position'],
    rows: entries.flatMap((entry) => [
      ...entry.bodySigns.map((name, position) => [entry.id, 'bodySign', name, position]),
      ...entry.tags.map((name, position) => [entry.id, 'tag', name, position]),
    ]),
    conflictClause: 'ON CONFLICT DO NOTHING',
  });
};

/** The distinct names in use. It seeks from name to name in the index, where DISTINCT would read every row. */
export const listLabelNames = async (sql: SqlExecutor, kind: JournalLabelKind): Promise<string[]> => {
  const rows = await sql.getAll<{ name: string }>(
    `WITH RECURSIVE names (name) AS (
       SELECT min(name) FROM journal_labels WHERE kind = ?
       UNION ALL
       SELECT (SELECT min(name) FROM journal_labels WHERE kind = ? AND name > names.name)
       FROM names WHERE names.name IS NOT NULL
     )
     SELECT name FROM names WHERE name IS NOT NULL`,
    [kind, kind],
  );
  return rows.map((row) => row.name);
};

export const countTaggedEntries = async (sql: SqlExecutor, name: string): Promise<number> => {
  const [row] = await sql.getAll<{ entry_count: number }>(
    "SELECT count(*) AS entry_count FROM journal_labels WHERE kind = 'tag' AND name = ?",
    [name],
  );
  return row?.entry_count ?? 0;
};

/** An entry that has both tags keeps one. */
export const updateTagName = async (sql: SqlExecutor, oldName: string, newName: string): Promise<void> => {
  await sql.run("UPDATE OR REPLACE journal_labels SET name = ? WHERE kind = 'tag' AND name = ?", [
    newName,
    oldName,
  ]);
};

export const deleteTagLabels = async (sql: SqlExecutor, name: string): Promise<void> => {
  await sql.run("DELETE FROM journal_labels WHERE kind = 'tag' AND name = ?", [name]);
};
