import { MIN_CYCLE_LENGTH_DAYS } from '../../constants/cycle';
import type { BleedingLevel } from '../../types/cycle';
import type { LocalDate } from '../../types/time';
import { countDaysBetween, getEarlierDate, getLaterDate, listDates } from '../../utils/localDate';

/** Unsaved edits of several days. */
export type BleedingDraft = {
  /** Holds only the dates that differ from the record. Null removes a recorded day. */
  edits: ReadonlyMap<LocalDate, BleedingLevel | null>;
  /** The day just marked, from which the next tap completes a range. */
  anchorDate: LocalDate | null;
};

export type RecordedLevels = ReadonlyMap<LocalDate, BleedingLevel>;

export const EMPTY_BLEEDING_DRAFT: BleedingDraft = { edits: new Map(), anchorDate: null };

export const getDraftLevel = (draft: BleedingDraft, recorded: RecordedLevels, date: LocalDate): BleedingLevel | null =>
  (draft.edits.has(date) ? draft.edits.get(date) : recorded.get(date)) ?? null;

/**
 * A tap on a marked day clears it. A tap on another day marks it, and the next such tap less than a
 * cycle away also marks the days between. A recorded day that is marked again keeps its level.
 */
export const applyDayTap = (
  draft: BleedingDraft,
  recorded: RecordedLevels,
  { date, level }: { date: LocalDate; level: BleedingLevel },
): BleedingDraft => {
  const edits = new Map(draft.edits);
  if (getDraftLevel(draft, recorded, date) !== null) {
    if (recorded.has(date)) edits.set(date, null);
    else edits.delete(date);
    return { edits, anchorDate: null };
  }
  const { anchorDate } = draft;
  const isRangeEnd = anchorDate !== null && Math.abs(countDaysBetween(anchorDate, date)) < MIN_CYCLE_LENGTH_DAYS;
  const dates = isRangeEnd
    ? listDates({ startDate: getEarlierDate(anchorDate, date), endDate: getLaterDate(anchorDate, date) })
    : [date];
  for (const markedDate of dates) {
    if (recorded.has(markedDate)) edits.delete(markedDate);
    else if (!edits.has(markedDate)) edits.set(markedDate, level);
  }
  return { edits, anchorDate: isRangeEnd ? null : date };
};
