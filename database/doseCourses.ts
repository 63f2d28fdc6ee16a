import type { DoseCourse } from '../types/dose';
import type { SqlExecutor } from '../types/sql';
import type { Instant } from '../types/time';

const SELECT_COURSES = `
  SELECT id, source_id AS sourceId, remind_at AS remindAt, started_at AS startedAt,
    additional_dose_count AS additionalDoseCount
  FROM dose_courses`;

/** The courses that can have a dose between `startAt` and `endAt`: a later start ends an earlier course. */
export const listDoseCourses = (
  sql: SqlExecutor,
  sourceId: string,
  startAt: Instant,
  endAt: Instant,
): Promise<DoseCourse[]> =>
  sql.getAll<DoseCourse>(
    `SELECT * FROM (${SELECT_COURSES} WHERE source_id = ? AND started_at < ? ORDER BY started_at DESC LIMIT 1)
     UNION ALL ${SELECT_COURSES} WHERE source_id = ? AND started_at BETWEEN ? AND ?
     UNION ALL ${SELECT_COURSES} WHERE source_id = ? AND started_at IS NULL AND remind_at BETWEEN ? AND ?
     ORDER BY startedAt`,
    [sourceId, startAt, sourceId, startAt, endAt, sourceId, startAt, endAt],
  );

export const readDoseCourse = async (sql: SqlExecutor, courseId: string): Promise<DoseCourse | null> =>
  (await sql.getAll<DoseCourse>(`${SELECT_COURSES} WHERE id = ?`, [courseId]))[0] ?? null;

export const writeDoseCourse = async (sql: SqlExecutor, course: DoseCourse): Promise<void> => {
  await sql.run(
    `INSERT OR REPLACE INTO dose_courses (id, source_id, remind_at, started_at, additional_dose_count)
     VALUES (?, ?, ?, ?, ?)`,
    [course.id, course.sourceId, course.remindAt, course.startedAt, course.additionalDoseCount],
  );
};

export const writeCourseStart = async (
  sql: SqlExecutor,
  courseId: string,
  startedAt: Instant | null,
): Promise<void> => {
  await sql.run('UPDATE dose_courses SET started_at = ? WHERE id = ?', [startedAt, courseId]);
};

export const deleteDoseCourse = async (sql: SqlExecutor, courseId: string): Promise<void> => {
  await sql.run('DELETE FROM dose_courses WHERE id = ?', [courseId]);
};
