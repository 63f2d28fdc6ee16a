import { APPOINTMENT_GRACE_HOURS } from '../../constants/care';
import {
  deleteAppointmentRow,
  listAppointmentsAfter,
  listAppointmentsUntil,
  readAppointment,
  updateDiscussion,
  upsertAppointment,
} from '../../database/appointments';
import { updateCheckupAppointment } from '../../database/checkups';
import { listQuestions } from '../../database/questions';
import { appointmentSchema, discussionSchema } from '../../domain/care/schemas';
import type { Appointment, AppointmentInput, Question } from '../../types/care';
import type { Clock } from '../../types/dependencies/core';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDateTime } from '../../types/time';
import { joinDateTime } from '../../utils/localDate';
import { MILLISECONDS_PER_HOUR, toLocalDateTime } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { getLocalNow } from '../getLocalNow';
import { assertRowChanged } from './errors';
import { transferOpenQuestions } from './questions';

export type AppointmentList = { upcoming: Appointment[]; past: Appointment[]; waitingQuestions: Question[] };

type SaveOptions = { appointmentId?: string; checkupId?: string };

const MAX_UPCOMING_COUNT = 500;

/** Appointments after this time are upcoming. */
export const getUpcomingThreshold = (clock: Clock): LocalDateTime =>
  toLocalDateTime(clock.getNow() - APPOINTMENT_GRACE_HOURS * MILLISECONDS_PER_HOUR, clock.getTimeZone());

export const readUpcomingAppointments = (
  sql: SqlExecutor,
  clock: Clock,
  limit = MAX_UPCOMING_COUNT,
): Promise<Appointment[]> => listAppointmentsAfter(sql, getUpcomingThreshold(clock), limit);

export const loadUpcomingAppointments = (services: Services, limit: number): Promise<Appointment[]> =>
  services.database.read((sql) => readUpcomingAppointments(sql, services.clock, limit));

export const loadAppointment = (services: Services, id: string): Promise<Appointment | null> =>
  services.database.read((sql) => readAppointment(sql, id));

export const loadAppointmentList = (services: Services, pastLimit: number): Promise<AppointmentList> =>
  services.database.read(async (sql) => ({
    upcoming: await readUpcomingAppointments(sql, services.clock),
    past: await listAppointmentsUntil(sql, getUpcomingThreshold(services.clock), pastLimit),
    waitingQuestions: await listQuestions(sql, null),
  }));

/**
 * Adds an appointment, or edits the one with `appointmentId`. `checkupId` books it for that checkup's next date.
 * A future appointment takes the questions that wait for a visit.
 */
export const saveAppointment = async (
  services: Services,
  input: AppointmentInput,
  { appointmentId = services.createId(), checkupId }: SaveOptions = {},
): Promise<string> => {
  const { label, date, time } = appointmentSchema.validateSync(input);
  const at = joinDateTime(date, time);
  await services.database.write(async (sql) => {
    await upsertAppointment(sql, { id: appointmentId, at, label });
    if (checkupId) await updateCheckupAppointment(sql, checkupId, appointmentId);
    if (at > getLocalNow(services.clock)) {
      await transferOpenQuestions(sql, await listQuestions(sql, null), appointmentId);
    }
  });
  return appointmentId;
};

export const saveDiscussion = async (services: Services, id: string, text: string): Promise<void> => {
  const { discussed } = discussionSchema.validateSync({ discussed: text });
  const changedRowCount = await services.database.write((sql) => updateDiscussion(sql, id, discussed));
  assertRowChanged(changedRowCount, 'appointments', id);
};

/** Its open questions go to the next visit, or wait for one. */
export const deleteAppointment = (services: Services, id: string): Promise<void> =>
  services.database.write(async (sql) => {
    const questions = await listQuestions(sql, id);
    await deleteAppointmentRow(sql, id);
    const [next] = await listAppointmentsAfter(sql, getLocalNow(services.clock), 1);
    await transferOpenQuestions(sql, questions, next?.id ?? null);
  });
