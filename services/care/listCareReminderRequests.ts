import { listAppointmentsAfter } from '../../database/appointments';
import { listUnbookedCheckups } from '../../database/checkups';
import { listAppointmentRequests, listCheckupRequests } from '../../domain/care/reminderRequests';
import type { ReminderRequest } from '../../types/reminder';
import type { SqlExecutor } from '../../types/sql';
import type { Instant, TimeZone } from '../../types/time';
import { getDatePart } from '../../utils/localDate';
import { toLocalDateTime } from '../../utils/timeZone';

/** Above the number of reminders that either platform keeps pending, so the planner decides the cutoff. */
const RECORD_LIMIT = 400;

/** Future reminders of appointments and checkups, earliest first. `zone` is the device's. */
export const listCareReminderRequests = async (
  sql: SqlExecutor,
  now: Instant,
  zone: TimeZone,
): Promise<ReminderRequest[]> => {
  const localNow = toLocalDateTime(now, zone);
  const appointments = await listAppointmentsAfter(sql, localNow, RECORD_LIMIT);
  const checkups = await listUnbookedCheckups(sql, getDatePart(localNow), RECORD_LIMIT);
  return [
    ...appointments.flatMap((appointment) => listAppointmentRequests(appointment, now, zone)),
    ...checkups.flatMap((checkup) => listCheckupRequests(checkup, now, zone)),
  ].sort((first, second) => first.fireAt - second.fireAt);
};
