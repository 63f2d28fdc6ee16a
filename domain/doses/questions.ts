import { STEP_IDS } from '../../constants/schedule';
import type { CurrentOccurrence, PhaseChange, SourceSummary, TimeZoneQuestion } from '../../types/dose';
import type { ReminderSettings } from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { TimeZone } from '../../types/time';
import { addLocalDays, getDatePart, getTimePart, isDateInRange } from '../../utils/localDate';
import { toLocalDateTime } from '../../utils/timeZone';
import { compareByDueTime } from '../schedule/listOccurrences';
import { getCurrentPhase, getSourceStatus, isPaused } from '../schedule/phases';
import { isExpired } from './currentOccurrences';

const isSourceActive = (source: Source, context: ScheduleContext): boolean =>
  getSourceStatus(source, context.localNow) === 'active';

/** A late removal raises no question, because it never moves the next insertion. */
export const needsAnchorAnswer = (occurrence: CurrentOccurrence, context: ScheduleContext): boolean => {
  const { event, source, action, stepId } = occurrence;
  if (event?.isAnchorConfirmed !== false) return false;
  const { schedule } = getCurrentPhase(source, context.localNow);
  return (
    (action === 'apply' || action === 'replace') &&
    !isExpired(occurrence, context.now) &&
    isSourceActive(source, context) &&
    schedule.kind === 'cyclic' &&
    schedule.steps.some(({ id }) => id === stepId)
  );
};

/** Whether an implant or IUD change is recorded while its schedule still holds the old replacement date. */
export const needsDeviceAnswer = (
  { source, stepId, status, dueDate }: CurrentOccurrence,
  context: ScheduleContext,
): boolean => {
  const { schedule } = getCurrentPhase(source, context.localNow);
  return (
    status === 'done' &&
    stepId === STEP_IDS.once &&
    (source.form === 'implant' || source.form === 'iud') &&
    isSourceActive(source, context) &&
    schedule.kind === 'once' &&
    schedule.dueDate === dueDate
  );
};

export const listPhaseChanges = (source: Source, { today }: ScheduleContext): PhaseChange[] => {
  const range = { startDate: today, endDate: addLocalDays(today, 1) };
  return source.phases.flatMap((phase, index) => {
    const previousPhase = source.phases[index - 1];
    const date = getDatePart(phase.startsAt);
    const isAnnounced =
      phase.origin === 'planned' && isDateInRange(date, range) && !isPaused(source, phase.startsAt);
    return previousPhase && isAnnounced ? [{ source, phase, previousPhase, date }] : [];
  });
};

/** Asks only when the next dose has another time on the device's clock. An on-demand dose is a fixed instant. */
export const getTimeZoneQuestion = (
  summaries: SourceSummary[],
  { timeZone, declinedTimeZone }: ReminderSettings,
  deviceTimeZone: TimeZone,
): TimeZoneQuestion | null => {
  if (timeZone === null || deviceTimeZone === timeZone || deviceTimeZone === declinedTimeZone) return null;
  const [next] = summaries
    .flatMap(({ nextOccurrence }) =>
      nextOccurrence && nextOccurrence.cadence !== 'onDemand' ? [nextOccurrence] : [],
    )
    .sort(compareByDueTime);
  if (!next) return null;
  const deviceDateTime = toLocalDateTime(next.dueAt, deviceTimeZone);
  if (deviceDateTime === toLocalDateTime(next.dueAt, timeZone)) return null;
  return {
    reminderTimeZone: timeZone,
    deviceTimeZone,
    reminderTime: next.dueTime,
    deviceTime: getTimePart(deviceDateTime),
  };
};
