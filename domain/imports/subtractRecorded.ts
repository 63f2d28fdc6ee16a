import type { CycleDay, CycleReview } from '../../types/cycle';
import type { ImportedHistory, ImportSource } from '../../types/imports';
import type { JournalEntry, JournalEntryInput } from '../../types/journal';
import type { DateRange, LocalDate } from '../../types/time';
import { groupByKey } from '../../utils/groupByKey';
import { findReviewedStartDate } from '../cycle/deriveCycles';
import { hasJournalContent } from '../journal/hasJournalContent';
import { createSkipList } from './skipList';

export type RecordedHistory = { cycleDays: CycleDay[]; entries: JournalEntry[]; reviews: CycleReview[] };

const SINGLE_VALUE_FIELDS = ['libido', 'sex', 'basalTemp', 'mucus', 'ovulationTest'] as const;

/** An edit keeps the id, so a repeated import recognizes the entry and leaves the edit alone. */
export const getImportedEntryId = (source: ImportSource, date: LocalDate): string => `${source}-${date}`;

/** Null for a history without records. */
export const getHistoryRange = (history: ImportedHistory): DateRange | null => {
  const recordDates = [...history.cycleDays, ...history.entries].map(({ date }) => date);
  const dates = [...recordDates, ...history.excludedCycleStartDates].sort();
  const [startDate] = dates;
  return startDate === undefined ? null : { startDate, endDate: dates.at(-1) ?? startDate };
};

const subtractValues = (entry: JournalEntryInput, recordedEntries: JournalEntry[]): JournalEntryInput => {
  const isRecorded = (predicate: (recordedEntry: JournalEntry) => boolean) => recordedEntries.some(predicate);
  const remainder = {
    ...entry,
    bodySigns: entry.bodySigns.filter((name) => !isRecorded(({ bodySigns }) => bodySigns.includes(name))),
    tags: entry.tags.filter((name) => !isRecorded(({ tags }) => tags.includes(name))),
    note: isRecorded(({ note }) => note === entry.note) ? '' : entry.note,
  };
  for (const field of SINGLE_VALUE_FIELDS) {
    if (isRecorded((recordedEntry) => recordedEntry[field] !== null)) remainder[field] = null;
  }
  return remainder;
};

/** Returns what `history` adds. A recorded value always wins, and the imported one is reported as skipped. */
export const subtractRecorded = (history: ImportedHistory, recorded: RecordedHistory): ImportedHistory => {
  const skipList = createSkipList(history.skipped);
  const skipConflict = (date: LocalDate, isOwn: boolean) =>
    skipList.add(isOwn ? 'ownEntry' : 'alreadyImported', date);

  const recordedDays = new Map(recorded.cycleDays.map((day) => [day.date, day]));
  const cycleDays = history.cycleDays.filter(({ date }) => {
    const recordedDay = recordedDays.get(date);
    if (recordedDay) skipConflict(date, recordedDay.importId === null);
    return !recordedDay;
  });

  const editedIds = new Set(recorded.entries.filter(({ importId }) => importId === null).map(({ id }) => id));
  const entriesByDate = groupByKey(recorded.entries, ({ date }) => date);
  const entries = history.entries.flatMap((entry) => {
    if (editedIds.has(getImportedEntryId(history.source, entry.date))) {
      skipConflict(entry.date, true);
      return [];
    }
    const recordedEntries = entriesByDate.get(entry.date) ?? [];
    const ownEntries = recordedEntries.filter(({ importId }) => importId === null);
    const isReducedBy = (others: JournalEntry[]) =>
      JSON.stringify(subtractValues(entry, others)) !== JSON.stringify(entry);
    if (isReducedBy(recordedEntries)) skipConflict(entry.date, isReducedBy(ownEntries));
    const remainder = subtractValues(entry, recordedEntries);
    return hasJournalContent(remainder) ? [remainder] : [];
  });

  const reviewedDates = new Set(
    recorded.reviews.map((review) => findReviewedStartDate(review, history.excludedCycleStartDates)),
  );
  const excludedCycleStartDates = history.excludedCycleStartDates.filter((date) => !reviewedDates.has(date));
  return {
    source: history.source,
    cycleDays,
    entries,
    excludedCycleStartDates,
    skipped: skipList.listGroups(),
  };
};
