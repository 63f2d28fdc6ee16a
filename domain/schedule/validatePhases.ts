import { MAX_ADDITIONAL_DOSE_COUNT, MAX_CYCLE_LENGTH_DAYS, MAX_INTERVAL } from '../../constants/schedule';
import type {
  CyclicSchedule,
  Period,
  PhaseInput,
  PhaseIssue,
  Schedule,
  ScheduleStep,
} from '../../types/schedule';
import { getDatePart, isLocalDate, isLocalTime } from '../../utils/localDate';
import { hasEnded } from './phases';

type IssueCode = PhaseIssue['code'];

export const isIntegerInRange = (value: number, minimum: number, maximum: number): boolean =>
  Number.isInteger(value) && value >= minimum && value <= maximum;

const isLocalDateTime = (text: string): boolean =>
  isLocalDate(getDatePart(text)) && text[10] === 'T' && isLocalTime(text.slice(11));

const doStepsCoincide = (first: ScheduleStep, second: ScheduleStep): boolean =>
  first.time === second.time &&
  first.firstDayNumber <= second.lastDayNumber &&
  second.firstDayNumber <= first.lastDayNumber;

const validateCycle = ({
  anchorDate,
  lengthDays,
  steps,
  breakStartDay,
}: CyclicSchedule): IssueCode | null => {
  if (!isLocalDate(anchorDate)) return 'invalidDate';
  if (!isIntegerInRange(lengthDays, 1, MAX_CYCLE_LENGTH_DAYS)) return 'invalidLength';
  if (steps.length === 0) return 'noStep';
  if (!steps.every(({ time }) => isLocalTime(time))) return 'invalidTime';
  const hasValidDays = steps.every(
    ({ firstDayNumber, lastDayNumber }) =>
      isIntegerInRange(firstDayNumber, 1, lengthDays) &&
      isIntegerInRange(lastDayNumber, firstDayNumber, lengthDays),
  );
  if (!hasValidDays) return 'invalidDayNumber';
  if (breakStartDay !== undefined && !isIntegerInRange(breakStartDay, 2, lengthDays))
    return 'invalidDayNumber';
  const hasDuplicate = steps.some((step, index) =>
    steps.slice(0, index).some((other) => doStepsCoincide(step, other)),
  );
  return hasDuplicate ? 'duplicateTime' : null;
};

const validateSchedule = (schedule: Schedule): IssueCode | null => {
  switch (schedule.kind) {
    case 'cyclic':
      return validateCycle(schedule);
    case 'interval': {
      if (!isLocalDate(schedule.firstDueDate)) return 'invalidDate';
      if (!isLocalTime(schedule.time)) return 'invalidTime';
      const { intervals, unit } = schedule;
      const isValid =
        intervals.length > 0 && intervals.every((value) => isIntegerInRange(value, 1, MAX_INTERVAL[unit]));
      return isValid ? null : 'invalidInterval';
    }
    case 'once':
      if (!isLocalDate(schedule.dueDate)) return 'invalidDate';
      return isLocalTime(schedule.time) ? null : 'invalidTime';
    case 'onDemand':
      return isIntegerInRange(schedule.additionalDoseCount, 0, MAX_ADDITIONAL_DOSE_COUNT)
        ? null
        : 'invalidDoseCount';
  }
};

const validateEnd = ({ startsAt, endsAt }: Period): IssueCode | null => {
  if (endsAt === null) return null;
  if (!isLocalDateTime(endsAt)) return 'invalidDate';
  return endsAt > startsAt ? null : 'endBeforeStart';
};

/** An overlap is reported on the phase that starts later. */
const validateStart = (phases: Period[], { startsAt }: Period, phaseIndex: number): IssueCode | null => {
  if (!isLocalDateTime(startsAt)) return 'invalidDate';
  const overlaps = phases.some((other, otherIndex) => {
    const isEarlier = other.startsAt < startsAt || (other.startsAt === startsAt && otherIndex < phaseIndex);
    return isEarlier && !hasEnded(other, startsAt);
  });
  return overlaps ? 'overlap' : null;
};

/** `phases` can be in any order. Returns at most one issue per field of each phase. */
export const validatePhases = (phases: PhaseInput[]): PhaseIssue[] => {
  if (phases.length === 0) return [{ phaseIndex: 0, field: 'schedule', code: 'noPhase' }];
  return phases.flatMap((phase, phaseIndex) => {
    const results: [PhaseIssue['field'], IssueCode | null][] = [
      ['startsAt', validateStart(phases, phase, phaseIndex)],
      ['endsAt', validateEnd(phase)],
      ['schedule', validateSchedule(phase.schedule)],
    ];
    return results.flatMap(([field, code]) => (code === null ? [] : [{ phaseIndex, field, code }]));
  });
};
