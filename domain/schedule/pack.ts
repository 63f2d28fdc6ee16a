import type { DayCount, Occurrence } from '../../types/dose';
import type { CyclicSchedule, PackDay } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, countDaysBetween, joinDateTime, listDates } from '../../utils/localDate';
import { getCurrentPhase, isInPeriod, isPaused } from './phases';

/** ((date − anchorDate) mod lengthDays) + 1, also for a date before `anchorDate`. */
export const getDayNumber = ({ anchorDate, lengthDays }: CyclicSchedule, date: LocalDate): number =>
  (((countDaysBetween(anchorDate, date) % lengthDays) + lengthDays) % lengthDays) + 1;

/** Null when `source` is paused at the end of `date`, or has no cycle longer than one day then. */
export const getPackDay = (source: Source, date: LocalDate): PackDay | null => {
  const dayEnd = joinDateTime(date, '23:59');
  const schedule = source.phases.find((phase) => isInPeriod(phase, dayEnd))?.schedule;
  if (schedule?.kind !== 'cyclic' || schedule.lengthDays === 1 || isPaused(source, dayEnd)) return null;
  const dayNumber = getDayNumber(schedule, date);
  const breakStartDay = schedule.breakStartDay ?? null;
  return {
    dayNumber,
    lengthDays: schedule.lengthDays,
    packStartDate: addLocalDays(date, 1 - dayNumber),
    breakStartDay,
    isBreak: breakStartDay !== null && dayNumber >= breakStartDay,
  };
};

export const listBreakDates = (source: Source, range: DateRange): LocalDate[] =>
  source.phases.some(({ schedule }) => schedule.kind === 'cyclic' && schedule.breakStartDay !== undefined)
    ? listDates(range).filter((date) => getPackDay(source, date)?.isBreak)
    : [];

/** The position in a step that spans several days, such as tablet 17 of 21. */
export const getStepPosition = ({ source, stepId, dueDate, dueTime }: Occurrence): DayCount | null => {
  const { schedule } = getCurrentPhase(source, joinDateTime(dueDate, dueTime));
  if (schedule.kind !== 'cyclic') return null;
  const step = schedule.steps.find(({ id }) => id === stepId);
  if (!step || step.firstDayNumber === step.lastDayNumber) return null;
  const dayNumber = getDayNumber(schedule, dueDate) - step.firstDayNumber + 1;
  const dayCount = step.lastDayNumber - step.firstDayNumber + 1;
  return dayNumber >= 1 && dayNumber <= dayCount ? { dayNumber, dayCount } : null;
};
