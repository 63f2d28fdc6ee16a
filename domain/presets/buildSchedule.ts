import { DAYS_PER_WEEK } from '../../constants/time';
import type { CyclicSchedule, DoseAction, Schedule, ScheduleStep } from '../../types/schedule';
import type { SourceDetails } from '../../types/source';
import type { PhaseValues, Rhythm } from '../../types/sourceForm';
import { getWeekday } from '../../utils/localDate';

export type SourceKind = Pick<SourceDetails, 'type' | 'form'>;

type StepRange = [action: DoseAction, firstDayNumber: number, lastDayNumber?: number];
type Cycle = { lengthDays: number; ranges: StepRange[]; breakStartDay?: number };

const TWO_ONE_ONE_ADDITIONAL_DOSE_COUNT = 2;

const getCycleWithBreak = (
  { activeDays, breakDays, hasPlacebo }: PhaseValues,
  { type }: SourceKind,
): Cycle => {
  const breakStartDay = activeDays + 1;
  const lengthDays = activeDays + breakDays;
  const ranges: StepRange[] = [];
  if (type === 'pill') {
    ranges.push(['dose', 1, activeDays]);
    if (hasPlacebo) ranges.push(['placebo', breakStartDay, lengthDays]);
  } else {
    ranges.push(['apply', 1]);
    if (type === 'patch') {
      for (let day = 1 + DAYS_PER_WEEK; day < breakStartDay; day += DAYS_PER_WEEK)
        ranges.push(['replace', day]);
    }
    ranges.push(['remove', breakStartDay]);
  }
  return { lengthDays, ranges, breakStartDay };
};

const getCycleWithoutBreak = (lengthDays: number, { type }: SourceKind): Cycle => ({
  lengthDays,
  ranges: [type === 'pill' ? ['dose', 1, lengthDays] : ['replace', 1]],
});

const getCycle = (rhythm: Rhythm, values: PhaseValues, kind: SourceKind): Cycle => {
  const action = kind.form === 'session' ? 'session' : 'dose';
  switch (rhythm) {
    case 'break':
      return getCycleWithBreak(values, kind);
    case 'extended':
      return getCycleWithoutBreak(values.extendedDays, kind);
    case 'continuous':
      return getCycleWithoutBreak(values.continuousDays, kind);
    case 'weekdays': {
      const anchorWeekday = getWeekday(values.anchorDate ?? values.startDate);
      const dayNumbers = values.weekdays.map(
        (day) => ((day - anchorWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1,
      );
      return {
        lengthDays: DAYS_PER_WEEK,
        ranges: dayNumbers.sort().map((dayNumber) => [kind.form === 'patch' ? 'replace' : action, dayNumber]),
      };
    }
    case 'sequence':
      return {
        lengthDays: values.cycleDays,
        ranges: [[action, values.firstDayNumber, values.lastDayNumber]],
      };
    default:
      return { lengthDays: 1, ranges: [[action, 1]] };
  }
};

/** How many times of day the rhythm uses: a fixed number, or as many as the user lists. */
export const getTimeCount = (rhythm: Rhythm | null, { form }: SourceKind): number | 'any' => {
  if (rhythm === 'asNeeded' || rhythm === 'twoOneOne') return 0;
  if (rhythm === 'twiceDailyCourse') return 2;
  if (rhythm === 'daily' || rhythm === 'sequence') return 'any';
  return rhythm === 'weekdays' && form !== 'patch' && form !== 'injection' ? 'any' : 1;
};

export const listUsedTimes = ({ rhythm, times }: PhaseValues, kind: SourceKind) => {
  const timeCount = getTimeCount(rhythm, kind);
  return timeCount === 'any' ? times : times.slice(0, timeCount);
};

const buildCyclicSchedule = (rhythm: Rhythm, values: PhaseValues, kind: SourceKind): CyclicSchedule => {
  const { ranges, ...cycle } = getCycle(rhythm, values, kind);
  const times = [...listUsedTimes(values, kind)].sort();
  // The source operations assign the step ids.
  const steps = ranges.flatMap(([action, firstDayNumber, lastDayNumber = firstDayNumber]): ScheduleStep[] =>
    times.map((time) => ({ id: '', firstDayNumber, lastDayNumber, time, action })),
  );
  return { kind: 'cyclic', anchorDate: values.anchorDate ?? values.startDate, steps, ...cycle };
};

/** Returns null until a rhythm is chosen. */
export const buildSchedule = (values: PhaseValues, kind: SourceKind): Schedule | null => {
  const { rhythm, intervalUnit, intervalCount, firstIntervalCount, intervalAnchor } = values;
  const [time] = values.times;
  const firstDate = values.anchorDate ?? values.startDate;
  if (rhythm === null || time === undefined) return null;
  switch (rhythm) {
    case 'asNeeded':
      return { kind: 'onDemand', additionalDoseCount: 0 };
    case 'twoOneOne':
      return { kind: 'onDemand', additionalDoseCount: TWO_ONE_ONE_ADDITIONAL_DOSE_COUNT };
    case 'once':
      return values.anchorDate === null ? null : { kind: 'once', dueDate: values.anchorDate, time };
    case 'interval': {
      const counts = firstIntervalCount === null ? [intervalCount] : [firstIntervalCount, intervalCount];
      return {
        kind: 'interval',
        firstDueDate: firstDate,
        time,
        unit: intervalUnit === 'month' ? 'month' : 'day',
        intervals: counts.map((count) => (intervalUnit === 'week' ? count * DAYS_PER_WEEK : count)),
        anchor: intervalAnchor ?? 'dueDate',
      };
    }
    default:
      return buildCyclicSchedule(rhythm, values, kind);
  }
};
