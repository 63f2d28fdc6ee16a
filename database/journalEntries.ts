import type { JournalEntry, JournalLabelKind, Mucus, OvulationTest } from '../types/journal';
import type { TemperatureUnit } from '../types/preferences';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';
import { insertRows } from './insertRows';
import { insertJournalLabels } from './journalLabels';

type JournalEntryRow = {
  id: string;
  date: string;
  time: string;
  created_at: number;
  mood: number | null;
  pain: number | null;
  libido: number | null;
  sex: number | null;
  basal_temp: number | null;
  basal_temp_unit: TemperatureUnit | null;
  mucus: Mucus | null;
  ovulation_test: OvulationTest | null;
  note: string;
  import_id: string | null;
  body_signs_json: string;
  tags_json: string;
};

const COLUMNS = [
  'id',
  'date',
  'time',
  'created_at',
  'mood',
  'pain',
  'libido',
  'sex',
  'basal_temp',
  'basal_temp_unit',
  'mucus',
  'ovulation_test',
  'note',
  'import_id',
];

const toRowValues = (entry: JournalEntry): SqlValue[] => [
  entry.id,
  entry.date,
  entry.time,
  entry.createdAt,
  entry.mood,
  entry.pain,
  entry.libido,
  entry.sex === null ? null : Number(entry.sex),
  entry.basalTemp?.value ?? null,
  entry.basalTemp?.unit ?? null,
  entry.mucus,
  entry.ovulationTest,
  entry.note,
  entry.importId,
];

const toJournalEntry = (row: JournalEntryRow): JournalEntry => ({
  id: row.id,
  date: row.date,
  time: row.time,
  createdAt: row.created_at,
  mood: row.mood,
  pain: row.pain,
  libido: row.libido,
  sex: row.sex === null ? null : row.sex === 1,
  bodySigns: JSON.parse(row.body_signs_json) as string[],
  basalTemp:
    row.basal_temp === null || row.basal_temp_unit === null
      ? null
      : { value: row.basal_temp, unit: row.basal_temp_unit },
  mucus: row.mucus,
  ovulationTest: row.ovulation_test,
  tags: JSON.parse(row.tags_json) as string[],
  note: row.note,
  importId: row.import_id,
});

const buildLabelSubquery = (kind: JournalLabelKind): string =>
  `(SELECT json_group_array(name ORDER BY position) FROM journal_labels
    WHERE entry_id = journal_entries.id AND kind = '${kind}')`;

/** Oldest first. `condition` is interpolated into SQL, so it must come from code. */
export const selectJournalEntries = async (
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<JournalEntry[]> => {
  const rows = await sql.getAll<JournalEntryRow>(
    `SELECT *, ${buildLabelSubquery('bodySign')} AS body_signs_json, ${buildLabelSubquery('tag')} AS tags_json
     FROM journal_entries WHERE ${condition} ORDER BY date, time, created_at`,
    parameters,
  );
  return rows.map(toJournalEntry);
};

/** Oldest first. */
export const listJournalEntries = (sql: SqlExecutor, range: DateRange): Promise<JournalEntry[]> =>
  selectJournalEntries(sql, 'date BETWEEN ? AND ?', [range.startDate, range.endDate]);

export const readJournalEntry = async (sql: SqlExecutor, id: string): Promise<JournalEntry | null> =>
  (await selectJournalEntries(sql, 'id = ?', [id]))[0] ?? null;

export const listJournalEntryDates = async (sql: SqlExecutor, range: DateRange): Promise<LocalDate[]> => {
  const rows = await sql.getAll<{ date: LocalDate }>(
    'SELECT DISTINCT date FROM journal_entries WHERE date BETWEEN ? AND ? ORDER BY date',
    [range.startDate, range.endDate],
  );
  return rows.map((row) => row.date);
};

/** Oldest first. */
export const listOvulationTests = (
  sql: SqlExecutor,
  range: DateRange,
): Promise<{ date: LocalDate; result: OvulationTest }[]> =>
  sql.getAll(
    `SELECT date, ovulation_test AS result FROM journal_entries
     WHERE ovulation_test IS NOT NULL AND date BETWEEN ? AND ? ORDER BY date`,
    [range.startDate, range.endDate],
  );

export const insertJournalEntries = async (sql: SqlExecutor, entries: JournalEntry[]): Promise<void> => {
  await insertRows(sql, { table: 'journal_entries', columns: COLUMNS, rows: entries.map(toRowValues) });
  await insertJournalLabels(sql, entries);
};

export const insertJournalEntry = (sql: SqlExecutor, entry: JournalEntry): Promise<void> =>
  insertJournalEntries(sql, [entry]);

export const deleteJournalEntry = async (sql: SqlExecutor, id: string): Promise<void> => {
  await sql.run('DELETE FROM journal_entries WHERE id = ?', [id]);
};

/** Returns the number of deleted entries. */
export const deleteImportedJournalEntries = (sql: SqlExecutor, importId: string): Promise<number> =>
  sql.run('DELETE FROM journal_entries WHERE import_id = ?', [importId]);
