import { STEP_IDS } from '../../constants/schedule';
import type { DoseSlot, Occurrence, SourceHistory } from '../../types/dose';
import type { Schedule, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, LocalDate, LocalTime } from '../../types/time';
import { isDateInRange } from '../../utils/localDate';
import { getDayStart } from './context';
import { createOccurrence, toRecordedOccurrence } from './createOccurrence';
import { listFixedOccurrences } from './fixedOccurrences';
import { omitCoveredOccurrences } from './omitCoveredOccurrences';
import { listOnDemandOccurrences } from './onDemandOccurrences';
import { getCurrentPhase } from './phases';
import { listOnceOccurrences, listRollingOccurrences } from './rollingOccurrences';

const FALLBACK_TIME = '12:00';

export const createEmptyHistory = (source: Source): SourceHistory => ({
  source,
  events: [],
  latestIntervalEvent: null,
  courses: [],
});

export const compareByDueTime = (first: DoseSlot, second: DoseSlot): number => first.dueAt - second.dueAt;

const getUsualTime = (schedule: Schedule): LocalTime => {
  if (schedule.kind === 'onDemand') return FALLBACK_TIME;
  return schedule.kind === 'cyclic' ? (schedule.steps[0]?.time ?? FALLBACK_TIME) : schedule.time;
};

/** Creates a change on `dueDate` that the schedule does not contain, at the schedule's usual time. */
export const createUnscheduledChange = (
  source: Source,
  fields: Pick<DoseSlot, 'stepId' | 'dueDate'> & Partial<Pick<DoseSlot, 'action'>>,
  context: ScheduleContext,
): Occurrence => {
  const { schedule, dose } = getCurrentPhase(source, getDayStart(fields.dueDate));
  return createOccurrence(source, { ...fields, dueTime: getUsualTime(schedule), dose }, context);
};

export const createRemoval = (source: Source, dueDate: LocalDate, context: ScheduleContext): Occurrence =>
  createUnscheduledChange(source, { stepId: STEP_IDS.removal, dueDate, action: 'remove' }, context);

const listRemovals = (source: Source, range: DateRange, context: ScheduleContext): Occurrence[] =>
  source.pauses.flatMap(({ removalDate }) =>
    removalDate !== null && isDateInRange(removalDate, range)
      ? [createRemoval(source, removalDate, context)]
      : [],
  );

/** Lists what is due or listed in `range`, in order of due time. */
export const listTimeline = (
  history: SourceHistory,
  range: DateRange,
  context: ScheduleContext,
): Occurrence[] => {
  const { source, events } = history;
  const recordedIds = new Set(events.map(({ id }) => id));
  const scheduled = [
    ...listRemovals(source, range, context),
    ...listFixedOccurrences(source, range, context, recordedIds),
    ...listRollingOccurrences(history, range, context),
    ...listOnceOccurrences(source, range, context),
    ...listOnDemandOccurrences(history, range, context),
  ];
  // Two phases that meet during a day can both contain a step. The later phase decides.
  const unrecorded = [...new Map(scheduled.map((occurrence) => [occurrence.id, occurrence])).values()].filter(
    ({ id }) => !recordedIds.has(id),
  );
  const open = omitCoveredOccurrences(unrecorded, events);
  const recorded = events
    .filter(({ dueDate, date }) => isDateInRange(dueDate, range) || isDateInRange(date, range))
    .map((event) => toRecordedOccurrence(source, event));
  return [...recorded, ...open].sort(compareByDueTime);
};

/** Lists the scheduled and recorded doses whose `date` is in `range`. `history` must cover `range`. */
export const listOccurrences = (
  history: SourceHistory,
  range: DateRange,
  context: ScheduleContext,
): Occurrence[] => listTimeline(history, range, context).filter(({ date }) => isDateInRange(date, range));
