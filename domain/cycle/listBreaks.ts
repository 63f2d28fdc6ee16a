import type { Source } from '../../types/source';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { getPackDay, listBreakDates } from '../schedule/pack';
import { groupDateRuns } from './deriveCycles';

/** How far before and after a range the ends of a break are searched. */
const BREAK_SEARCH_DAYS = 35;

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

/** The current and the coming breaks of a contraceptive that is in use on `today`, or in a break on it. */
export const listUpcomingBreaks = (sources: Source[], today: LocalDate): DateRange[] =>
  sources.flatMap((source) => {
    const packDay = getPackDay(source, today);
    return listBreaks([source], { startDate: today, endDate: addLocalDays(today, packDay?.lengthDays ?? 0) });
  }).sort((first, second) => first.startDate.localeCompare(second.startDate));
