import { listAppointmentsAfter, readAppointment } from '../../database/appointments';
import {
  appendQuestion,
  deleteQuestionRow,
  listQuestions,
  updateQuestionAsked,
  updateQuestionOrder,
  updateQuestionText,
} from '../../database/questions';
import { questionSchema } from '../../domain/care/schemas';
import type { Appointment, Question } from '../../types/care';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDateTime } from '../../types/time';
import type { Services } from '../createServices';
import { getLocalNow } from '../getLocalNow';
import { assertRowChanged, RecordNotFoundError } from './errors';

/** A null `appointmentId` keeps the question for the next visit that is added. */
export const addQuestion = async (
  services: Services,
  text: string,
  appointmentId: string | null,
): Promise<string> => {
  const question = { ...questionSchema.validateSync({ text }), id: services.createId() };
  await services.database.write((sql) => appendQuestion(sql, { ...question, appointmentId, isAsked: false }));
  return question.id;
};

export const editQuestion = async (services: Services, id: string, text: string): Promise<void> => {
  const question = questionSchema.validateSync({ text });
  const changedRowCount = await services.database.write((sql) => updateQuestionText(sql, id, question.text));
  assertRowChanged(changedRowCount, 'questions', id);
};

export const setQuestionAsked = async (services: Services, id: string, isAsked: boolean): Promise<void> => {
  const changedRowCount = await services.database.write((sql) => updateQuestionAsked(sql, id, isAsked));
  assertRowChanged(changedRowCount, 'questions', id);
};

const moveQuestionToIndex = async (sql: SqlExecutor, { id, appointmentId }: Question, index: number) => {
  const orderedIds = (await listQuestions(sql, appointmentId))
    .map((question) => question.id)
    .filter((otherId) => otherId !== id);
  orderedIds.splice(Math.max(index, 0), 0, id);
  await updateQuestionOrder(sql, orderedIds);
};

export const reorderQuestion = (services: Services, question: Question, index: number): Promise<void> =>
  services.database.write((sql) => moveQuestionToIndex(sql, question, index));

export const deleteQuestion = async (services: Services, id: string): Promise<void> => {
  await services.database.write((sql) => deleteQuestionRow(sql, id));
};

/** Undoes `deleteQuestion`. */
export const restoreQuestion = (services: Services, question: Question, index: number): Promise<void> =>
  services.database.write(async (sql) => {
    await appendQuestion(sql, question);
    await moveQuestionToIndex(sql, question, index);
  });

export const transferOpenQuestions = async (
  sql: SqlExecutor,
  questions: Question[],
  appointmentId: string | null,
): Promise<void> => {
  for (const question of questions.filter(({ isAsked }) => !isAsked)) {
    await appendQuestion(sql, { ...question, appointmentId });
  }
};

/** The first visit that lies after both `appointment` and `localNow`. */
const readFollowingAppointment = async (
  sql: SqlExecutor,
  appointment: Appointment,
  localNow: LocalDateTime,
): Promise<Appointment | null> =>
  (await listAppointmentsAfter(sql, appointment.at > localNow ? appointment.at : localNow, 1))[0] ?? null;

/** Returns the visit that received the questions, or null when they wait for one. */
export const moveOpenQuestions = (services: Services, appointmentId: string): Promise<Appointment | null> =>
  services.database.write(async (sql) => {
    const appointment = await readAppointment(sql, appointmentId);
    if (!appointment) throw new RecordNotFoundError('appointments', appointmentId);
    const following = await readFollowingAppointment(sql, appointment, getLocalNow(services.clock));
    await transferOpenQuestions(sql, appointment.questions, following?.id ?? null);
    return following;
  });
