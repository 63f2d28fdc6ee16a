import {
  APPOINTMENT_EVENING_TIME,
  APPOINTMENT_LEAD_HOURS,
  CHECKUP_REMINDER_TIME,
} from '../../constants/care';
import type { Appointment, Checkup } from '../../types/care';
import type { ReminderRequest } from '../../types/reminder';
import type { Instant, TimeZone } from '../../types/time';
import { addLocalDays, getDatePart, joinDateTime } from '../../utils/localDate';
import { MILLISECONDS_PER_HOUR, toInstant } from '../../utils/timeZone';

/** 18:00 the evening before and two elapsed hours ahead, without those that have passed. */
export const listAppointmentRequests = (
  { id, at }: Pick<Appointment, 'id' | 'at'>,
  now: Instant,
  zone: TimeZone,
): ReminderRequest[] =>
  [
    toInstant(joinDateTime(addLocalDays(getDatePart(at), -1), APPOINTMENT_EVENING_TIME), zone),
    toInstant(at, zone) - APPOINTMENT_LEAD_HOURS * MILLISECONDS_PER_HOUR,
  ]
    .filter((fireAt) => fireAt > now)
    .map((fireAt) => ({ kind: 'appt', targetId: id, fireAt }));

export const listCheckupRequests = (
  { id, nextDate }: Pick<Checkup, 'id' | 'nextDate'>,
  now: Instant,
  zone: TimeZone,
): ReminderRequest[] => {
  if (!nextDate) return [];
  const fireAt = toInstant(joinDateTime(nextDate, CHECKUP_REMINDER_TIME), zone);
  return fireAt > now ? [{ kind: 'checkup', targetId: id, fireAt }] : [];
};
