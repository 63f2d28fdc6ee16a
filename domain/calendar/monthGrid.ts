import { DAYS_PER_WEEK, MONTHS_PER_YEAR, WEEKDAYS } from '../../constants/time';
import type { LocalDate, LocalMonth, Weekday } from '../../types/time';
import {
  addLocalMonths,
  createLocalDate,
  getMonthPart,
  getMonthRange,
  getWeekday,
  listDates,
} from '../../utils/localDate';

export const shiftMonth = (month: LocalMonth, monthCount: number): LocalMonth =>
  getMonthPart(addLocalMonths(`${month}-01`, monthCount));

export const listMonthsOfYear = (year: number): LocalMonth[] =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getMonthPart(createLocalDate(year, index + 1, 1)));

export const listWeekdays = (firstWeekday: Weekday): Weekday[] => [
  ...WEEKDAYS.slice(firstWeekday),
  ...WEEKDAYS.slice(0, firstWeekday),
];

/** Rows of seven cells. A cell outside the month is null. */
export const listMonthWeeks = (month: LocalMonth, firstWeekday: Weekday): (LocalDate | null)[][] => {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(range.startDate));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((columnIndex) => dates[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null),
  );
};
