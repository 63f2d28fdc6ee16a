import { STEP_IDS } from '../../constants/schedule';
import type { Occurrence, SourceHistory } from '../../types/dose';
import type { IntervalSchedule, Phase, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate, LocalTime } from '../../types/time';
import { getDatePart, getLaterDate, isDateInRange, joinDateTime } from '../../utils/localDate';
import { createOccurrence } from './createOccurrence';
import { addInterval, type SeriesDate } from './intervals';
import { getPlannedPeriod, hasEnded } from './phases';

type PreviousDose = Pick<Occurrence, 'dueDate' | 'date' | 'intervalIndex'>;

/** Two doses can share a due date after an early one, so the step id holds the index. */
export const getRollingStepId = (intervalIndex: number): string => `${STEP_IDS.interval}${intervalIndex}`;

/** A `firstDueDate` after the previous dose is a date that the user chose, so it takes precedence. */
const getSuccessor = (schedule: IntervalSchedule, previous: PreviousDose | null): SeriesDate => {
  if (!previous) return { dueDate: schedule.firstDueDate, intervalIndex: schedule.firstIntervalIndex ?? 0 };
  const previousIndex = previous.intervalIndex ?? 0;
  const isChosen = schedule.firstDueDate > getLaterDate(previous.dueDate, previous.date);
  return {
    dueDate: isChosen ? schedule.firstDueDate : addInterval(schedule, previous.date, previousIndex),
    intervalIndex: previousIndex + 1,
  };
};

/** Moves `date` to the start of a later planned phase and past pauses. Null when it is not in `phase` then. */
const deferDate = (
  source: Source,
  phase: Phase,
  { date, time }: { date: LocalDate; time: LocalTime },
  context: ScheduleContext,
): LocalDate | null => {
  const { startsAt } = getPlannedPeriod(source, phase);
  let dueDate = startsAt === source.phases[0]?.startsAt ? date : getLaterDate(date, getDatePart(startsAt));
  for (const pause of source.pauses) {
    const dateTime = joinDateTime(dueDate, time);
    const hasBegun = pause.startsAt <= dateTime || pause.startsAt <= context.localNow;
    if (!hasBegun || hasEnded(pause, dateTime)) continue;
    if (pause.endsAt === null) return null;
    dueDate = getDatePart(pause.endsAt);
  }
  return hasEnded(phase, joinDateTime(dueDate, time)) ? null : dueDate;
};

const listOpenPhases = (source: Source, context: ScheduleContext): Phase[] =>
  source.phases.filter((phase) => !hasEnded(phase, context.localNow));

/** Lists the one open dose that counts from the last real date, and projects the doses after it. */
export const listRollingOccurrences = (
  { source, latestIntervalEvent }: SourceHistory,
  range: DateRange,
  context: ScheduleContext,
): Occurrence[] => {
  const occurrences: Occurrence[] = [];
  let previous: PreviousDose | null = latestIntervalEvent;
  for (const phase of listOpenPhases(source, context)) {
    const { schedule, dose } = phase;
    if (schedule.kind !== 'interval' || schedule.anchor !== 'completionDate') continue;
    for (;;) {
      const { dueDate: date, intervalIndex } = getSuccessor(schedule, previous);
      const dueDate = deferDate(source, phase, { date, time: schedule.time }, context);
      if (dueDate === null) break;
      if (dueDate > range.endDate) return occurrences;
      if (dueDate >= range.startDate) {
        const stepId = getRollingStepId(intervalIndex);
        const isProjected = previous !== latestIntervalEvent;
        const fields = { stepId, dueDate, dueTime: schedule.time, dose, intervalIndex, isProjected };
        occurrences.push(createOccurrence(source, fields, context));
      }
      previous = { dueDate, date: getLaterDate(dueDate, context.today), intervalIndex };
    }
  }
  return occurrences;
};

/** A phase that has ended lists nothing, because an edit or a replacement has set another date. */
export const listOnceOccurrences = (
  source: Source,
  range: DateRange,
  context: ScheduleContext,
): Occurrence[] =>
  listOpenPhases(source, context).flatMap((phase) => {
    const { schedule, dose } = phase;
    if (schedule.kind !== 'once') return [];
    const isStopped = source.pauses.some(
      ({ startsAt, endsAt }) => endsAt === null && startsAt <= context.localNow,
    );
    const { dueDate, time: dueTime } = schedule;
    if (isStopped || !isDateInRange(dueDate, range)) return [];
    return [createOccurrence(source, { stepId: STEP_IDS.once, dueDate, dueTime, dose }, context)];
  });
