import { EXTRA_STEP_PREFIX, GRACE_HOURS, STEP_IDS } from '../../constants/schedule';
import type { CurrentOccurrence, Occurrence, SourceHistory } from '../../types/dose';
import type { Period, Phase, ScheduleContext } from '../../types/schedule';
import type { Instant, LocalDate, TimeZone } from '../../types/time';
import { addLocalDays, getEarlierDate, joinDateTime } from '../../utils/localDate';
import { MILLISECONDS_PER_HOUR, toInstant } from '../../utils/timeZone';
import { getDayStartInstant } from '../schedule/context';
import { findNextOccurrences, findPreviousOccurrence } from '../schedule/findOccurrences';
import { listTimeline } from '../schedule/listOccurrences';
import { getOfferedAt, wasDueOnDeviceToday } from './deviceDay';

/** Yesterday, or the earlier due date of the last change, which can still be overdue. */
export const getCurrentStartDate = (history: SourceHistory, context: ScheduleContext): LocalDate => {
  const yesterday = addLocalDays(context.today, -1);
  const previous = findPreviousOccurrence({ ...history, events: [] }, yesterday, context);
  return previous?.cadence === 'change' ? getEarlierDate(previous.dueDate, yesterday) : yesterday;
};

const findSuccessor = (timeline: Occurrence[], index: number, dueAt: Instant): Occurrence | undefined => {
  for (let laterIndex = index + 1; laterIndex < timeline.length; laterIndex += 1) {
    const later = timeline[laterIndex];
    if (later && later.dueAt > dueAt && !later.isProjected && !later.stepId.startsWith(EXTRA_STEP_PREFIX))
      return later;
  }
  return undefined;
};

/** A dose lasts until midnight, and a change until the day of its successor. Neither outlasts the successor's time. */
const getScheduledExpiry = (
  occurrence: Occurrence,
  successor: Occurrence | undefined,
  context: ScheduleContext,
) => {
  const endDate = occurrence.cadence === 'change' ? successor?.dueDate : addLocalDays(occurrence.dueDate, 1);
  if (endDate === undefined) return Infinity;
  const graceEnd = occurrence.dueAt + GRACE_HOURS * MILLISECONDS_PER_HOUR;
  return Math.min(Math.max(getDayStartInstant(endDate, context), graceEnd), successor?.dueAt ?? Infinity);
};

/** Whether an edit gave the same dose of a series a later date. */
const reschedulesDose = ({ schedule }: Phase, { intervalIndex, dueDate }: Occurrence): boolean =>
  schedule.kind === 'interval' &&
  (schedule.firstIntervalIndex ?? 0) === intervalIndex &&
  schedule.firstDueDate > dueDate;

/** A pause ends every dose before it, and so does a new date for that dose. A replacement date outlasts a pause. */
const getInterruptionExpiry = (occurrence: Occurrence, context: ScheduleContext): Instant => {
  const { source, dueDate, dueTime, stepId } = occurrence;
  if (stepId === STEP_IDS.once) return Infinity;
  const dueDateTime = joinDateTime(dueDate, dueTime);
  const phases =
    stepId === STEP_IDS.interval ? source.phases.filter((phase) => reschedulesDose(phase, occurrence)) : [];
  const startTimes = [source.pauses, phases].map((periods: Period[]) => {
    const period = periods.find(({ startsAt }) => startsAt > dueDateTime);
    return period ? toInstant(period.startsAt, context.timeZone) : Infinity;
  });
  return Math.min(...startTimes);
};

/** `timeline` holds consecutive occurrences of one source, in order of due time. */
export const addExpiry = (timeline: Occurrence[], context: ScheduleContext): CurrentOccurrence[] =>
  timeline.map((occurrence, index) => {
    const successor = findSuccessor(timeline, index, occurrence.dueAt);
    const expiresAt = Math.min(
      getScheduledExpiry(occurrence, successor, context),
      getInterruptionExpiry(occurrence, context),
    );
    return { ...occurrence, expiresAt: expiresAt === Infinity ? null : expiresAt };
  });

/** Lists the occurrences from `getCurrentStartDate` to `endDate`. */
export const listCurrentOccurrences = (
  history: SourceHistory,
  endDate: LocalDate,
  context: ScheduleContext,
): CurrentOccurrence[] => {
  // The extra day holds the successors of the last day's doses.
  const range = { startDate: getCurrentStartDate(history, context), endDate: addLocalDays(endDate, 1) };
  return addExpiry(listTimeline(history, range, context), context).filter(
    ({ dueDate, date }) => dueDate <= endDate || date <= endDate,
  );
};

export const isExpired = ({ expiresAt }: CurrentOccurrence, instant: Instant): boolean =>
  expiresAt !== null && expiresAt <= instant;

/** Whether Done outside the app applies to `occurrence` at `context.now`. */
export const isCurrent = (occurrence: CurrentOccurrence, context: ScheduleContext): boolean =>
  !occurrence.isProjected && occurrence.dueDate <= context.today && !isExpired(occurrence, context.now);

/** A dose recorded today keeps its card, so that a second tap cannot reach another one. */
export const isTodaysItem = (
  occurrence: CurrentOccurrence,
  context: ScheduleContext,
  deviceTimeZone: TimeZone,
): boolean => {
  const { event } = occurrence;
  if (!event)
    return isCurrent(occurrence, context) && getOfferedAt(occurrence, deviceTimeZone) <= context.now;
  if (wasDueOnDeviceToday(occurrence, context, deviceTimeZone)) return true;
  const isRecordedToday = event.updatedAt >= getDayStartInstant(context.today, context);
  return event.date === context.today || (isRecordedToday && isCurrent(occurrence, context));
};

/** The first `count` unrecorded occurrences that are current or in the future. */
export const listUpcomingOccurrences = (
  history: SourceHistory,
  count: number,
  context: ScheduleContext,
): Occurrence[] => {
  const current = listCurrentOccurrences(history, context.today, context).filter(
    (occurrence) => occurrence.status === 'due' && isCurrent(occurrence, context),
  );
  const later = findNextOccurrences(history, { startDate: addLocalDays(context.today, 1), count }, context);
  return [...current, ...later].slice(0, count);
};
