import type { RingMark, RingSpan } from '../../types/ring';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween } from '../../utils/localDate';

/** Returns the part of `range` that lies on a ring starting on `firstDate`: one span, or none. */
export const listDateSpans = (
  ring: { firstDate: LocalDate; dayCount: number },
  range: DateRange | null,
  mark: RingMark,
): RingSpan[] => {
  if (!range) return [];
  const firstDayNumber = Math.max(1, countDaysBetween(ring.firstDate, range.startDate) + 1);
  const lastDayNumber = Math.min(ring.dayCount, countDaysBetween(ring.firstDate, range.endDate) + 1);
  return firstDayNumber <= lastDayNumber ? [{ firstDayNumber, lastDayNumber, mark }] : [];
};

export const toSingleDayRange = (date: LocalDate): DateRange => ({ startDate: date, endDate: date });
