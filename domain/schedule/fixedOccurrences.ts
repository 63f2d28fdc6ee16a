import { STEP_IDS } from '../../constants/schedule';
import type { DoseCadence, Occurrence } from '../../types/dose';
import type {
  CyclicSchedule,
  IntervalSchedule,
  Phase,
  ScheduleContext,
  ScheduleStep,
} from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate, LocalTime } from '../../types/time';
import { getLaterDate, joinDateTime, listDates } from '../../utils/localDate';
import { formatOccurrenceId } from '../../utils/occurrenceId';
import { createOccurrence } from './createOccurrence';
import { listSeriesDates } from './intervals';
import { getDayNumber } from './pack';
import { clampToLastActiveDate, clampToPeriod, isInPeriod, isPaused } from './phases';

const getStepCadence = (source: Source, schedule: CyclicSchedule, step: ScheduleStep): DoseCadence => {
  const isWeekdayInjection =
    source.form === 'injection' && schedule.lengthDays > 1 && step.firstDayNumber === step.lastDayNumber;
  return isWeekdayInjection || ['apply', 'replace', 'remove'].includes(step.action) ? 'change' : 'daily';
};

const isScheduled = (source: Source, phase: Phase, date: LocalDate, time: LocalTime): boolean => {
  const dateTime = joinDateTime(date, time);
  return isInPeriod(phase, dateTime) && !isPaused(source, dateTime);
};

type PhaseQuery = {
  source: Source;
  phase: Phase;
  range: DateRange;
  context: ScheduleContext;
  recordedIds: ReadonlySet<string>;
};

const listCyclicOccurrences = (
  schedule: CyclicSchedule,
  { source, phase, range, context, recordedIds }: PhaseQuery,
) => {
  const firstDayIndex = getDayNumber(schedule, range.startDate) - 1;
  return listDates(range).flatMap((dueDate, offset) => {
    const dayNumber = ((firstDayIndex + offset) % schedule.lengthDays) + 1;
    return schedule.steps
      .filter(
        (step) =>
          step.firstDayNumber <= dayNumber &&
          dayNumber <= step.lastDayNumber &&
          !recordedIds.has(formatOccurrenceId({ sourceId: source.id, key: dueDate, stepId: step.id })) &&
          isScheduled(source, phase, dueDate, step.time),
      )
      .map((step) =>
        createOccurrence(
          source,
          {
            stepId: step.id,
            dueDate,
            dueTime: step.time,
            action: step.action,
            cadence: getStepCadence(source, schedule, step),
            dose: phase.dose,
          },
          context,
        ),
      );
  });
};

const listSeriesOccurrences = (schedule: IntervalSchedule, { source, phase, range, context }: PhaseQuery) =>
  listSeriesDates(schedule, range)
    .filter(({ dueDate }) => isScheduled(source, phase, dueDate, schedule.time))
    .map((entry) =>
      createOccurrence(
        source,
        { ...entry, stepId: STEP_IDS.interval, dueTime: schedule.time, dose: phase.dose },
        context,
      ),
    );

/**
 * Lists the occurrences whose dates no record affects: cyclic ones, and intervals that count from the due date.
 * Cyclic ones in `recordedIds` are left out, which saves their time zone conversion.
 */
export const listFixedOccurrences = (
  source: Source,
  range: DateRange,
  context: ScheduleContext,
  recordedIds: ReadonlySet<string>,
): Occurrence[] => {
  const activeRange = {
    startDate: getLaterDate(range.startDate, source.trackedFromDate),
    endDate: clampToLastActiveDate(source, range.endDate),
  };
  return source.phases.flatMap((phase) => {
    const phaseRange = clampToPeriod(activeRange, phase);
    if (phaseRange.startDate > phaseRange.endDate) return [];
    const { schedule } = phase;
    const query = { source, phase, range: phaseRange, context, recordedIds };
    if (schedule.kind === 'cyclic') return listCyclicOccurrences(schedule, query);
    return schedule.kind === 'interval' && schedule.anchor === 'dueDate'
      ? listSeriesOccurrences(schedule, query)
      : [];
  });
};
