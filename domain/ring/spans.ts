import type { CycleOverview } from '../../types/cycle';
import type { RingMark, RingSpan } from '../../types/ring';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween } from '../../utils/localDate';

type RingExtent = { firstDate: LocalDate; dayCount: number };

/** Returns the part of `range` that lies within `extent`: one span, or none. */
export const listDateSpans = (extent: RingExtent, range: DateRange | null, mark: RingMark): RingSpan[] => {
  if (!range) return [];
  const firstDayNumber = Math.max(1, countDaysBetween(extent.firstDate, range.startDate) + 1);
  const lastDayNumber = Math.min(extent.dayCount, countDaysBetween(extent.firstDate, range.endDate) + 1);
  return firstDayNumber <= lastDayNumber ? [{ firstDayNumber, lastDayNumber, mark }] : [];
};

export const listSingleDaySpans = (
  extent: RingExtent,
  date: LocalDate | undefined,
  mark: RingMark,
): RingSpan[] => (date ? listDateSpans(extent, { startDate: date, endDate: date }, mark) : []);

export const listRecordedBleedingSpans = (extent: RingExtent, { currentCycle }: CycleOverview): RingSpan[] =>
  (currentCycle?.days ?? []).flatMap(({ date }) => listSingleDaySpans(extent, date, 'bleeding'));
