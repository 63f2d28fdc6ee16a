import type { Question } from '../types/care';
import type { SqlExecutor } from '../types/sql';

type QuestionRow = { id: string; appointment_id: string | null; text: string; is_asked: number };

const NEXT_SORT_INDEX = '(SELECT coalesce(max(sort_index), -1) + 1 FROM questions WHERE appointment_id IS ?)';

const toQuestion = (row: QuestionRow): Question => ({
  id: row.id,
  appointmentId: row.appointment_id,
  text: row.text,
  isAsked: row.is_asked === 1,
});

/** A null `appointmentId` lists the questions that wait for a visit. */
export const listQuestions = async (sql: SqlExecutor, appointmentId: string | null): Promise<Question[]> => {
  const rows = await sql.getAll<QuestionRow>(
    'SELECT * FROM questions WHERE appointment_id IS ? ORDER BY sort_index',
    [appointmentId],
  );
  return rows.map(toQuestion);
};

export const listQuestionsOfAppointments = async (
  sql: SqlExecutor,
  appointmentIds: string[],
): Promise<Question[]> => {
  const rows = await sql.getAll<QuestionRow>(
    'SELECT * FROM questions WHERE appointment_id IN (SELECT value FROM json_each(?)) ORDER BY sort_index',
    [JSON.stringify(appointmentIds)],
  );
  return rows.map(toQuestion);
};

/** Inserts the question at the end of its appointment's list, or moves it there. */
export const appendQuestion = async (sql: SqlExecutor, question: Question): Promise<void> => {
  const { id, appointmentId, text, isAsked } = question;
  await sql.run(
    `INSERT OR REPLACE INTO questions (id, appointment_id, sort_index, text, is_asked)
     VALUES (?, ?, ${NEXT_SORT_INDEX}, ?, ?)`,
    [id, appointmentId, appointmentId, text, Number(isAsked)],
  );
};

export const updateQuestionText = (sql: SqlExecutor, id: string, text: string): Promise<number> =>
  sql.run('UPDATE questions SET text = ? WHERE id = ?', [text, id]);

export const updateQuestionAsked = (sql: SqlExecutor, id: string, isAsked: boolean): Promise<number> =>
  sql.run('UPDATE questions SET is_asked = ? WHERE id = ?', [Number(isAsked), id]);

export const updateQuestionOrder = async (sql: SqlExecutor, orderedIds: string[]): Promise<void> => {
  for (const [index, id] of orderedIds.entries()) {
    await sql.run('UPDATE questions SET sort_index = ? WHERE id = ?', [index, id]);
  }
};

export const deleteQuestionRow = (sql: SqlExecutor, id: string): Promise<number> =>
  sql.run('DELETE FROM questions WHERE id = ?', [id]);
