import { MIN_CYCLE_LENGTH_DAYS } from '../../constants/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween, getEarlierDate, getLaterDate, listDates } from '../../utils/localDate';
import { groupDateRuns } from './deriveCycles';

export type DraftEdit = 'add' | 'remove';

/** Unsaved changes to several days. */
export type BleedingDraft = {
  /** Holds only the dates that differ from the record. */
  edits: ReadonlyMap<LocalDate, DraftEdit>;
  /** The day just marked, from which the next tap completes a range. */
  anchorDate: LocalDate | null;
};

export const EMPTY_BLEEDING_DRAFT: BleedingDraft = { edits: new Map(), anchorDate: null };

/**
 * A tap on a marked day clears it. A tap on another day marks it, and the next such tap less than a
 * cycle away also marks the days between.
 */
export const applyDayTap = (
  draft: BleedingDraft,
  recordedDates: ReadonlySet<LocalDate>,
  date: LocalDate,
): BleedingDraft => {
  const edits = new Map(draft.edits);
  if (edits.delete(date)) return { edits, anchorDate: null };
  if (recordedDates.has(date)) return { edits: edits.set(date, 'remove'), anchorDate: null };

  const { anchorDate } = draft;
  if (anchorDate === null || Math.abs(countDaysBetween(anchorDate, date)) >= MIN_CYCLE_LENGTH_DAYS) {
    return { edits: edits.set(date, 'add'), anchorDate: date };
  }
  const range = { startDate: getEarlierDate(anchorDate, date), endDate: getLaterDate(anchorDate, date) };
  for (const rangeDate of listDates(range)) {
    if (recordedDates.has(rangeDate)) edits.delete(rangeDate);
    else edits.set(rangeDate, 'add');
  }
  return { edits, anchorDate: null };
};

/** The runs of consecutive days with `edit`, oldest first. */
export const listDraftRanges = (draft: BleedingDraft, edit: DraftEdit): DateRange[] =>
  groupDateRuns([...draft.edits.keys()].filter((date) => draft.edits.get(date) === edit).sort(), 1);
