import type { DayCount, Occurrence } from '../../types/dose';
import type { CyclicSchedule, PackDay } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate, LocalDateTime } from '../../types/time';
import { addLocalDays, countDaysBetween, joinDateTime } from '../../utils/localDate';
import { clampToPeriod, getCurrentPhase, isInPeriod, isPaused } from './phases';

/** ((date − anchorDate) mod lengthDays) + 1, also for a date before `anchorDate`. */
export const getDayNumber = ({ anchorDate, lengthDays }: CyclicSchedule, date: LocalDate): number =>
  (((countDaysBetween(anchorDate, date) % lengthDays) + lengthDays) % lengthDays) + 1;

const getDayEnd = (date: LocalDate): LocalDateTime => joinDateTime(date, '23:59');

const findPackSchedule = (source: Source, date: LocalDate): CyclicSchedule | null => {
  const dayEnd = getDayEnd(date);
  const schedule = source.phases.find((phase) => isInPeriod(phase, dayEnd))?.schedule;
  return schedule?.kind === 'cyclic' && schedule.lengthDays > 1 && !isPaused(source, dayEnd)
    ? schedule
    : null;
};

const isBreakDay = ({ breakStartDay }: CyclicSchedule, dayNumber: number): boolean =>
  breakStartDay !== undefined && dayNumber >= breakStartDay;

/** Null when `source` is paused at the end of `date`, or has no cycle longer than one day then. */
export const getPackDay = (source: Source, date: LocalDate): PackDay | null => {
  const schedule = findPackSchedule(source, date);
  if (!schedule) return null;
  const dayNumber = getDayNumber(schedule, date);
  return {
    dayNumber,
    lengthDays: schedule.lengthDays,
    packStartDate: addLocalDays(date, 1 - dayNumber),
    breakStartDay: schedule.breakStartDay ?? null,
    isBreak: isBreakDay(schedule, dayNumber),
  };
};

/** The dates in `range` on which `schedule` has its break, whether or not it applies then. */
const listScheduledBreakDates = (
  schedule: CyclicSchedule,
  { startDate, endDate }: DateRange,
): LocalDate[] => {
  const dates: LocalDate[] = [];
  const firstDayIndex = getDayNumber(schedule, startDate) - 1;
  const lastOffset = countDaysBetween(startDate, endDate);
  for (let offset = 0; offset <= lastOffset; offset++) {
    const dayNumber = ((firstDayIndex + offset) % schedule.lengthDays) + 1;
    if (isBreakDay(schedule, dayNumber)) dates.push(addLocalDays(startDate, offset));
  }
  return dates;
};

/** Oldest first. */
export const listBreakDates = (source: Source, range: DateRange): LocalDate[] =>
  source.phases.flatMap((phase) => {
    const { schedule } = phase;
    if (schedule.kind !== 'cyclic' || schedule.breakStartDay === undefined) return [];
    return listScheduledBreakDates(schedule, clampToPeriod(range, phase)).filter(
      (date) => isInPeriod(phase, getDayEnd(date)) && findPackSchedule(source, date) !== null,
    );
  });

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
