import type { Source } from '../../types/source';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { getPackDay, listBreakDates } from '../schedule/pack';
import { groupDateRuns } from './deriveCycles';

/** How far before and after a range the ends of a break are searched. */
const BREAK_SEARCH_DAYS = 14;

/** The whole breaks of contraceptives that overlap `range`, oldest first. */
export const listBreaks = (sources: Source[], range: DateRange): DateRange[] => {
  const searchRange = {
    startDate: addLocalDays(range.startDate, -BREAK_SEARCH_DAYS),
    endDate: addLocalDays(range.endDate, BREAK_SEARCH_DAYS),
  };
  const dates = sources
    .filter((source) => source.purpose === 'contraception')
    .flatMap((source) => listBreakDates(source, searchRange));
  return groupDateRuns(dates.sort(), 1).filter(
    ({ startDate, endDate }) => endDate >= range.startDate && startDate <= range.endDate,
  );
};

/** The current and the coming breaks of the contraceptive whose pack is running on `today`. */
export const listUpcomingBreaks = (sources: Source[], today: LocalDate): DateRange[] => {
  for (const source of sources) {
    const packDay = getPackDay(source, today);
    const breaks = packDay
      ? listBreaks([source], { startDate: today, endDate: addLocalDays(today, packDay.lengthDays) })
      : [];
    if (breaks.length > 0) return breaks;
  }
  return [];
};
