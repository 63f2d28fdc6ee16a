import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import { getDatePart } from '../../utils/localDate';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';

/** Keeps the hint away from a reminder that has only just arrived. It is no clinical window and is never shown. */
const LATE_HINT_DELAY_MILLISECONDS = MILLISECONDS_PER_HOUR;

export const isRecordable = ({ dueDate, isProjected }: Occurrence, { today }: ScheduleContext): boolean =>
  dueDate <= today && !isProjected;

/** Whether the source starts today and was added after the time of this dose, which is then not late. */
const precedesSetup = ({ source, dueDate, dueAt }: Occurrence, { today }: ScheduleContext): boolean =>
  dueDate === today &&
  dueAt < source.createdAt &&
  source.phases.every(({ startsAt }) => getDatePart(startsAt) >= today);

/** Whether to point to the leaflet. A care session has none. */
export const needsLateHint = (occurrence: Occurrence, context: ScheduleContext): boolean => {
  const { status, action, dueAt, isProjected } = occurrence;
  if (status !== 'due' || action === 'session' || isProjected) return false;
  return context.now >= dueAt + LATE_HINT_DELAY_MILLISECONDS && !precedesSetup(occurrence, context);
};
