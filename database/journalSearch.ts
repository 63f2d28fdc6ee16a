import type { JournalEntry, JournalSearchTerm } from '../types/journal';
import type { SqlExecutor, SqlValue } from '../types/sql';
import type { DateRange, LocalDate } from '../types/time';
import { groupByKey } from '../utils/groupByKey';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import { selectJournalEntries } from './journalEntries';

export type JournalSearch = { terms: JournalSearchTerm[]; tag: string | null };

export type PageBounds = { beforeDate: LocalDate; limit: number };

/** Latin-1 Supplement and Latin Extended-A. */
const ACCENTED_LETTERS_BY_BASE = groupByKey(
  Array.from({ length: 0x180 - 0xc0 }, (_, index) => String.fromCharCode(0xc0 + index)),
  normalizeSearchText,
);

const buildCharacterClass = (character: string): string => {
  const baseCharacter = normalizeSearchText(character);
  const variants = [
    character.toLowerCase(),
    character.toUpperCase(),
    baseCharacter,
    baseCharacter.toUpperCase(),
    ...(ACCENTED_LETTERS_BY_BASE.get(baseCharacter) ?? []),
  ].filter((variant) => variant.length === 1);
  const characters = [...new Set(variants)].join('');
  return characters.length > 1 || '*?['.includes(character) ? `[${characters}]` : character;
};

/** LIKE ignores case for ASCII only, so each letter becomes a GLOB class of its cases and accented forms. */
const buildGlobPattern = (text: string): string => `*${[...text].map(buildCharacterClass).join('')}*`;

const HAS_TAG = `EXISTS (SELECT 1 FROM journal_labels
  WHERE entry_id = journal_entries.id AND kind = 'tag' AND name = ?)`;
// The count of label names saves a label lookup per entry when the term matches no label.
const MATCHES_TERM = `(note GLOB ? OR (? > 0 AND EXISTS (SELECT 1 FROM journal_labels
  WHERE entry_id = journal_entries.id AND name IN (SELECT value FROM json_each(?)))))`;

const buildCondition = ({ terms, tag }: JournalSearch): { condition: string; parameters: SqlValue[] } => {
  const tags = tag === null ? [] : [tag];
  return {
    condition: ['TRUE', ...tags.map(() => HAS_TAG), ...terms.map(() => MATCHES_TERM)].join(' AND '),
    parameters: [
      ...tags,
      ...terms.flatMap(({ text, labelNames }) => [
        buildGlobPattern(text),
        labelNames.length,
        JSON.stringify(labelNames),
      ]),
    ],
  };
};

/** The dates with a matching entry, newest first. */
export const listMatchingDates = async (
  sql: SqlExecutor,
  search: JournalSearch,
  { beforeDate, limit }: PageBounds,
): Promise<LocalDate[]> => {
  const { condition, parameters } = buildCondition(search);
  const rows = await sql.getAll<{ date: LocalDate }>(
    `SELECT DISTINCT date FROM journal_entries WHERE date < ? AND ${condition} ORDER BY date DESC LIMIT ?`,
    [beforeDate, ...parameters, limit],
  );
  return rows.map((row) => row.date);
};

/** Oldest first. */
export const listMatchingEntries = (
  sql: SqlExecutor,
  search: JournalSearch,
  range: DateRange,
): Promise<JournalEntry[]> => {
  const { condition, parameters } = buildCondition(search);
  return selectJournalEntries(sql, `date BETWEEN ? AND ? AND ${condition}`, [
    range.startDate,
    range.endDate,
    ...parameters,
  ]);
};

/** The dates with an entry, bleeding or a hot flash, newest first. */
export const listLoggedDates = async (
  sql: SqlExecutor,
  { beforeDate, limit }: PageBounds,
): Promise<LocalDate[]> => {
  const rows = await sql.getAll<{ date: LocalDate }>(
    `SELECT date FROM journal_entries WHERE date < ?
     UNION SELECT date FROM cycle_days WHERE date < ?
     UNION SELECT date FROM hot_flashes WHERE date < ?
     ORDER BY date DESC LIMIT ?`,
    [beforeDate, beforeDate, beforeDate, limit],
  );
  return rows.map((row) => row.date);
};
