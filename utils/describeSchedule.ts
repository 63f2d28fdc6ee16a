import type { TFunction } from 'i18next';
import { DAYS_PER_WEEK } from '../constants/time';
import type { CyclicSchedule, IntervalSchedule, Phase, Schedule } from '../types/schedule';
import type { SourceType } from '../types/source';
import type { Weekday } from '../types/time';
import type { Formatter } from './createFormatter';
import { joinParts } from './joinParts';
import {
  getIntervalCounts,
  getRhythm,
  getStepDayRange,
  listScheduleTimes,
  listScheduleWeekdays,
} from './scheduleShape';

const sortWeekdays = (weekdays: readonly Weekday[], firstWeekday: Weekday): Weekday[] => {
  const getPosition = (weekday: Weekday) => (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [...weekdays].sort((first, second) => getPosition(first) - getPosition(second));
};

const describeInterval = (schedule: IntervalSchedule, t: TFunction): string => {
  const { intervalUnit, intervalCount } = getIntervalCounts(schedule);
  return t(`routine.schedule.every.${intervalUnit}`, { count: intervalCount });
};

const describePack = (schedule: CyclicSchedule, type: SourceType, t: TFunction, time: string): string => {
  const { lengthDays, breakStartDay } = schedule;
  if (breakStartDay === undefined) {
    if (type === 'pill') return t('routine.schedule.daily', { time });
    return t('routine.schedule.changeEvery', { count: lengthDays });
  }
  const activeDays = breakStartDay - 1;
  return t('routine.schedule.pack', { activeDays, breakDays: lengthDays - activeDays });
};

const describeCycle = (schedule: CyclicSchedule, type: SourceType, t: TFunction, formatter: Formatter) => {
  const times = listScheduleTimes(schedule);
  const time = times.map(formatter.formatTime).join(', ');
  switch (getRhythm(schedule, type)) {
    case 'break':
    case 'extended':
    case 'continuous':
      return describePack(schedule, type, t, time);
    case 'weekdays': {
      const weekdays = sortWeekdays(listScheduleWeekdays(schedule), formatter.firstWeekday)
        .map((weekday) => formatter.formatWeekday(weekday, 'shortWeekday'))
        .join(', ');
      return t('routine.schedule.weekdays', { weekdays, time });
    }
    case 'sequence':
      return t('routine.schedule.sequence', { ...getStepDayRange(schedule), cycleDays: schedule.lengthDays });
    default:
      if (times.length === 1) return t('routine.schedule.daily', { time });
      return times.length === 2
        ? t('routine.schedule.twiceDaily')
        : t('routine.schedule.timesDaily', { timeCount: times.length });
  }
};

/** One short line, such as "Every 12 weeks" or "Mon, Thu at 08:00". */
export const describeSchedule = (
  schedule: Schedule,
  type: SourceType,
  t: TFunction,
  formatter: Formatter,
): string => {
  switch (schedule.kind) {
    case 'cyclic':
      return describeCycle(schedule, type, t, formatter);
    case 'interval':
      return describeInterval(schedule, t);
    case 'once':
      return t(type === 'other' ? 'routine.schedule.once' : 'routine.schedule.replaceBy', {
        date: formatter.formatDate(schedule.dueDate),
      });
    case 'onDemand':
      return t(schedule.additionalDoseCount > 0 ? 'routine.schedule.twoOneOne' : 'routine.schedule.asNeeded');
  }
};

/** The dose and the schedule: "1000 mg · Every 12 weeks". */
export const describePhase = (
  { dose, schedule }: Pick<Phase, 'dose' | 'schedule'>,
  type: SourceType,
  t: TFunction,
  formatter: Formatter,
): string => joinParts([dose, describeSchedule(schedule, type, t, formatter)]);
