import type { IntervalSchedule } from '../../types/schedule';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, addLocalMonths, countDaysBetween } from '../../utils/localDate';

export type SeriesDate = { dueDate: LocalDate; intervalIndex: number };

const MAX_DAYS_PER_UNIT = { day: 1, month: 31 } as const;

const getInterval = ({ intervals }: IntervalSchedule, intervalIndex: number): number =>
  intervals[Math.min(intervalIndex, intervals.length - 1)] ?? 1;

const addUnits = ({ unit }: IntervalSchedule, date: LocalDate, unitCount: number): LocalDate =>
  unit === 'day' ? addLocalDays(date, unitCount) : addLocalMonths(date, unitCount);

/** Adds the interval that follows the dose at `intervalIndex`. */
export const addInterval = (schedule: IntervalSchedule, date: LocalDate, intervalIndex: number): LocalDate =>
  addUnits(schedule, date, getInterval(schedule, intervalIndex));

/** Intervals accumulate from `firstDueDate`, so that a short month does not shift the later dates. */
export const listSeriesDates = (
  schedule: IntervalSchedule,
  { startDate, endDate }: DateRange,
): SeriesDate[] => {
  const minUnitCount =
    countDaysBetween(schedule.firstDueDate, startDate) / MAX_DAYS_PER_UNIT[schedule.unit] - 1;
  const dates: SeriesDate[] = [];
  let unitCount = 0;
  for (let intervalIndex = schedule.firstIntervalIndex ?? 0; ; intervalIndex += 1) {
    if (unitCount >= minUnitCount) {
      const dueDate = addUnits(schedule, schedule.firstDueDate, unitCount);
      if (dueDate > endDate) return dates;
      if (dueDate >= startDate) dates.push({ dueDate, intervalIndex });
    }
    unitCount += getInterval(schedule, intervalIndex);
  }
};
