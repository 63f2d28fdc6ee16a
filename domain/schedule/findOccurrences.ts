import type { Occurrence, SourceHistory } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { LocalDate } from '../../types/time';
import { addLocalDays, getEarlierDate, getLaterDate, isDateInRange } from '../../utils/localDate';
import { listTimeline } from './listOccurrences';
import { clampToLastActiveDate } from './phases';

/** A search widens its window, so its cost follows the distance to the result. It covers 30 years. */
const WINDOW_DAY_COUNTS = [2, 8, 32, 128, 512, 2048, 8192];

const getLastPossibleDate = ({ source }: SourceHistory, date: LocalDate): LocalDate => {
  const removalDate = source.pauses.at(-1)?.removalDate;
  const lastActiveDate = clampToLastActiveDate(source, date);
  return removalDate ? getEarlierDate(date, getLaterDate(lastActiveDate, removalDate)) : lastActiveDate;
};

/** Returns the first `count` unrecorded occurrences that are due on or after `startDate`. */
export const findNextOccurrences = (
  history: SourceHistory,
  { startDate, count }: { startDate: LocalDate; count: number },
  context: ScheduleContext,
): Occurrence[] => {
  const occurrences: Occurrence[] = [];
  let windowStart = startDate;
  for (const dayCount of WINDOW_DAY_COUNTS) {
    const range = { startDate: windowStart, endDate: addLocalDays(windowStart, dayCount - 1) };
    occurrences.push(...listTimeline(history, range, context).filter(({ status }) => status === 'due'));
    if (occurrences.length >= count || getLastPossibleDate(history, range.endDate) < range.endDate) break;
    windowStart = addLocalDays(range.endDate, 1);
  }
  return occurrences.slice(0, count);
};

/** Returns the last occurrence, recorded or not, that is due on or before `endDate`. */
export const findPreviousOccurrence = (
  history: SourceHistory,
  endDate: LocalDate,
  context: ScheduleContext,
): Occurrence | null => {
  let windowEnd = getLastPossibleDate(history, endDate);
  for (const dayCount of WINDOW_DAY_COUNTS) {
    const range = { startDate: addLocalDays(windowEnd, 1 - dayCount), endDate: windowEnd };
    const occurrence = listTimeline(history, range, context)
      .filter(({ dueDate, isProjected }) => !isProjected && isDateInRange(dueDate, range))
      .at(-1);
    if (occurrence) return occurrence;
    windowEnd = addLocalDays(range.startDate, -1);
  }
  return null;
};
