import { DEFAULT_ENTRY_TIME, MAX_BLEEDING_RANGE_DAYS } from '../../constants/imports';
import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import type { ImportedHistory, ImportSource, ParseOptions } from '../../types/imports';
import type { LocalDate } from '../../types/time';
import { countDaysBetween, listDates } from '../../utils/localDate';
import { hasJournalContent } from '../journal/hasJournalContent';
import { parseDate } from './dates';
import { createDayRecorder, type DayDraft, type DayRecorder } from './dayRecorder';
import { createSkipList } from './skipList';
import { toText } from './values';

const createDraft = (date: LocalDate): DayDraft => ({
  entry: { ...EMPTY_JOURNAL_VALUES, bodySigns: [], tags: [], date, time: DEFAULT_ENTRY_TIME },
  cycleDay: null,
  isCycleExcluded: false,
});

/** Holds the rules that all sources share: which dates are accepted, and one record per date. */
export const createHistoryBuilder = (
  source: ImportSource,
  { today, dateOrder }: ParseOptions,
  skipList = createSkipList(),
) => {
  const drafts = new Map<LocalDate, DayDraft>();

  const readDate = (value: unknown, lineNumber?: number): LocalDate | null => {
    const date = parseDate(toText(value), dateOrder);
    if (date === null) skipList.add('invalidDate', toText(value), lineNumber);
    return date;
  };

  /** Reports an impossible or future date and returns null for it. */
  const openDay = (dateValue: unknown, lineNumber?: number): DayRecorder | null => {
    const date = readDate(dateValue, lineNumber);
    if (date === null) return null;
    if (date > today) {
      skipList.add('futureDate', date);
      return null;
    }
    const draft = drafts.get(date) ?? createDraft(date);
    drafts.set(date, draft);
    return createDayRecorder(draft, (reason, text) => skipList.add(reason, text, lineNumber));
  };

  /** The dates of one bleeding, both ends included. Without an end, only the start is known. */
  const listRangeDates = (startValue: unknown, endValue: unknown, lineNumber?: number): LocalDate[] => {
    const startDate = readDate(startValue, lineNumber);
    if (startDate === null) return [];
    const endDate = toText(endValue) === '' ? startDate : readDate(endValue, lineNumber);
    if (endDate === null) return [];
    if (endDate < startDate) {
      skipList.add('invalidRange', startDate, lineNumber);
      return [];
    }
    if (countDaysBetween(startDate, endDate) < MAX_BLEEDING_RANGE_DAYS)
      return listDates({ startDate, endDate });
    skipList.add('longRange', startDate, lineNumber);
    return [startDate];
  };

  const build = (): ImportedHistory => {
    const days = [...drafts.values()].sort((first, second) =>
      first.entry.date < second.entry.date ? -1 : 1,
    );
    return {
      source,
      cycleDays: days.flatMap(({ cycleDay }) => cycleDay ?? []),
      entries: days.map(({ entry }) => entry).filter(hasJournalContent),
      excludedCycleStartDates: days.filter((day) => day.isCycleExcluded).map(({ entry }) => entry.date),
      skipped: skipList.listGroups(),
    };
  };

  return { openDay, listRangeDates, skip: skipList.add, build };
};

export type HistoryBuilder = ReturnType<typeof createHistoryBuilder>;
