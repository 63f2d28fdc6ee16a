import type { BucketTotal, JournalDaySummary, TrendKind } from '../types/insights';
import type { SqlExecutor } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';

const DAILY_VALUES: Record<TrendKind, string> = {
  mood: 'SELECT date, avg(mood) AS value FROM journal_entries WHERE mood IS NOT NULL AND',
  pain: 'SELECT date, max(pain) AS value FROM journal_entries WHERE pain IS NOT NULL AND',
  hotFlashes: 'SELECT date, count(*) AS value FROM hot_flashes WHERE',
};

/** Sums each day's mean mood, highest pain or number of hot flashes. Oldest first. */
export const listBucketTotals = (
  sql: SqlExecutor,
  kind: TrendKind,
  { startDate, endDate }: DateRange,
  bucketDays: number,
): Promise<BucketTotal[]> =>
  sql.getAll(
    `SELECT CAST((julianday(?) - julianday(date)) / ? AS INTEGER) AS bucketIndex,
       sum(value) AS total, count(*) AS dayCount, min(date) AS firstDate
     FROM (${DAILY_VALUES[kind]} date BETWEEN ? AND ? GROUP BY date)
     GROUP BY bucketIndex ORDER BY bucketIndex DESC`,
    [endDate, bucketDays, startDate, endDate],
  );

export const listJournalDaySummaries = (sql: SqlExecutor, range: DateRange): Promise<JournalDaySummary[]> =>
  sql.getAll(
    `SELECT date, min(mood) AS minMood, max(mood) AS maxMood, max(pain) AS maxPain
     FROM journal_entries WHERE date BETWEEN ? AND ? GROUP BY date`,
    [range.startDate, range.endDate],
  );

// CROSS JOIN fixes the join order, so that the date index is used and not the one of all labels.
export const listBodySignDays = (
  sql: SqlExecutor,
  range: DateRange,
): Promise<{ date: LocalDate; name: string }[]> =>
  sql.getAll(
    `SELECT DISTINCT date, name FROM journal_entries CROSS JOIN journal_labels ON entry_id = id
     WHERE date BETWEEN ? AND ? AND +kind = 'bodySign'`,
    [range.startDate, range.endDate],
  );

export const readFirstInsightDate = async (sql: SqlExecutor): Promise<LocalDate | null> => {
  const firstDates = ['journal_entries', 'hot_flashes', 'cycle_days', 'lab_reports']
    .map((table) => `SELECT min(date) AS date FROM ${table}`)
    .join(' UNION ALL ');
  const [row] = await sql.getAll<{ date: LocalDate | null }>(`SELECT min(date) AS date FROM (${firstDates})`);
  return row?.date ?? null;
};
