import { GRACE_HOURS } from '../../constants/schedule';
import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Instant, TimeZone } from '../../types/time';
import { MILLISECONDS_PER_HOUR, toInstant, toLocalDate } from '../../utils/timeZone';
import { getDayStart } from '../schedule/context';

// After travel, the reminder zone's day can begin in the afternoon of the device's day. Without these rules,
// tomorrow's dose would then replace the one taken today, and look as if it were still to take.

/** The earliest time at which Done is offered: the start of the device's day of `dueAt`, or shortly before `dueAt`. */
export const getOfferedAt = ({ dueAt }: Occurrence, deviceTimeZone: TimeZone): Instant =>
  Math.min(
    toInstant(getDayStart(toLocalDate(dueAt, deviceTimeZone)), deviceTimeZone),
    dueAt - GRACE_HOURS * MILLISECONDS_PER_HOUR,
  );

/** Whether a dose of the reminder zone's yesterday was due today on the device's clock. */
export const wasDueOnDeviceToday = (
  { dueDate, dueAt }: Occurrence,
  { today, now }: ScheduleContext,
  deviceTimeZone: TimeZone,
): boolean => dueDate < today && toLocalDate(dueAt, deviceTimeZone) === toLocalDate(now, deviceTimeZone);
