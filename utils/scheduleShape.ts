import { MAX_CONTINUOUS_PACK_DAYS } from '../constants/presets';
import { DAYS_PER_WEEK } from '../constants/time';
import type { CyclicSchedule, IntervalSchedule, Schedule } from '../types/schedule';
import type { SourceType } from '../types/source';
import type { IntervalUnit, Rhythm } from '../types/sourceForm';
import type { LocalTime, Weekday } from '../types/time';
import { addLocalDays, getWeekday } from './localDate';

export const isPackType = (type: SourceType): type is 'pill' | 'ring' | 'patch' =>
  type === 'pill' || type === 'ring' || type === 'patch';

/** The distinct times of day, earliest first. */
export const listScheduleTimes = (schedule: Schedule): LocalTime[] => {
  if (schedule.kind === 'onDemand') return [];
  if (schedule.kind !== 'cyclic') return [schedule.time];
  return [...new Set(schedule.steps.map((step) => step.time))].sort();
};

export const listScheduleWeekdays = ({ anchorDate, steps }: CyclicSchedule): Weekday[] =>
  [...new Set(steps.map((step) => getWeekday(addLocalDays(anchorDate, step.firstDayNumber - 1))))].sort();

export const getStepDayRange = ({ steps }: CyclicSchedule) => ({
  firstDayNumber: Math.min(...steps.map((step) => step.firstDayNumber)),
  lastDayNumber: Math.max(...steps.map((step) => step.lastDayNumber)),
});

/** Expresses the intervals in weeks when all of them are whole weeks. */
export const getIntervalCounts = ({ unit, intervals }: IntervalSchedule) => {
  const isWeeks = unit === 'day' && intervals.every((dayCount) => dayCount % DAYS_PER_WEEK === 0);
  const intervalUnit: IntervalUnit = isWeeks ? 'week' : unit;
  const [firstCount = 1, laterCount] = intervals.map((count) => (isWeeks ? count / DAYS_PER_WEEK : count));
  return {
    intervalUnit,
    intervalCount: laterCount ?? firstCount,
    firstIntervalCount: laterCount === undefined ? null : firstCount,
  };
};

const getCyclicRhythm = (schedule: CyclicSchedule, type: SourceType): Rhythm => {
  const { lengthDays, steps, breakStartDay } = schedule;
  if (isPackType(type)) {
    if (breakStartDay !== undefined) return 'break';
    return lengthDays > MAX_CONTINUOUS_PACK_DAYS ? 'extended' : 'continuous';
  }
  if (type === 'pep') return steps.length > 1 ? 'twiceDailyCourse' : 'dailyCourse';
  if (lengthDays === 1) return 'daily';
  const hasSingleDaySteps = steps.every((step) => step.firstDayNumber === step.lastDayNumber);
  return lengthDays === DAYS_PER_WEEK && hasSingleDaySteps ? 'weekdays' : 'sequence';
};

export const getRhythm = (schedule: Schedule, type: SourceType): Rhythm => {
  if (schedule.kind === 'cyclic') return getCyclicRhythm(schedule, type);
  if (schedule.kind === 'onDemand') return schedule.additionalDoseCount > 0 ? 'twoOneOne' : 'asNeeded';
  return schedule.kind;
};
