import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';

/** Keeps the hint away from a reminder that has only just arrived. It is no clinical window and is never shown. */
const LATE_HINT_DELAY_MILLISECONDS = MILLISECONDS_PER_HOUR;

export const isRecordable = ({ dueDate, isProjected }: Occurrence, { today }: ScheduleContext): boolean =>
  dueDate <= today && !isProjected;

/** Whether to point to the leaflet. A care session has none. */
export const needsLateHint = (
  { status, action, dueAt, isProjected }: Occurrence,
  { now }: ScheduleContext,
): boolean =>
  status === 'due' && action !== 'session' && !isProjected && now >= dueAt + LATE_HINT_DELAY_MILLISECONDS;
