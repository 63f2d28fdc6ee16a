import { deleteDoseCourse, writeDoseCourse } from '../../database/doseCourses';
import { readLastDoneEvent } from '../../database/doseEvents';
import { isFirstOfCourse } from '../../domain/doses/createDoseEvent';
import { DoseError } from '../../domain/doses/errors';
import { findOneOffReminder } from '../../domain/doses/summarizeSource';
import { createCourseOccurrence, findExtendableCourse } from '../../domain/schedule/onDemandOccurrences';
import { getCurrentPhase } from '../../domain/schedule/phases';
import type { DoseCourse } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import type { Instant } from '../../types/time';
import { MILLISECONDS_PER_MINUTE, toLocalDate } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { requireSource } from '../sources/requireSource';
import { readCurrentHistory } from './readHistory';
import { writeWithContext } from './readOccurrences';
import type { CompletionDetails } from './recordDose';
import { writeOutcome } from './writeOutcome';

const readOnDemandState = async (sql: SqlExecutor, sourceId: string, context: ScheduleContext) => {
  const source = await requireSource(sql, sourceId);
  const { schedule } = getCurrentPhase(source, context.localNow);
  if (schedule.kind !== 'onDemand')
    throw new DoseError('noCourse', `sourceId=${sourceId} has kind=${schedule.kind}`);
  const history = await readCurrentHistory(sql, source, context);
  const createCourse = (id: string, remindAt: Instant | null): DoseCourse => ({
    id,
    sourceId,
    remindAt,
    startedAt: null,
    additionalDoseCount: schedule.additionalDoseCount,
  });
  return { source, history, createCourse, oneOffReminder: findOneOffReminder(history, context) };
};

/**
 * Records the first dose of a course and returns its occurrence id. A second call within a minute is a double tap.
 * A dose taken today completes the one-off reminder, which would otherwise ask for it again.
 */
export const startOnDemandDose = (
  services: Services,
  sourceId: string,
  details: CompletionDetails = {},
): Promise<string> =>
  writeWithContext(services, async (sql, context) => {
    const { doneAt = context.now } = details;
    const { source, createCourse, oneOffReminder } = await readOnDemandState(sql, sourceId, context);
    const lastDone = await readLastDoneEvent(sql, sourceId, doneAt);
    if (lastDone && isFirstOfCourse(lastDone) && doneAt - lastDone.dueAt < MILLISECONDS_PER_MINUTE)
      return lastDone.id;

    let occurrence = toLocalDate(doneAt, context.timeZone) === context.today ? oneOffReminder : null;
    if (!occurrence) {
      const course = createCourse(services.createId(), null);
      await writeDoseCourse(sql, course);
      occurrence = createCourseOccurrence(source, { courseId: course.id, index: 0, dueAt: doneAt }, context);
    }
    return (await writeOutcome(sql, occurrence, { ...details, status: 'done', doneAt }, context)).id;
  });

/** Adds one dose, 24 hours after the last one of the running course. */
export const addOnDemandDay = (services: Services, sourceId: string): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const { history } = await readOnDemandState(sql, sourceId, context);
    const course = findExtendableCourse(history, context.now);
    if (!course) throw new DoseError('noCourse', `sourceId=${sourceId} has no running course`);
    await writeDoseCourse(sql, { ...course, additionalDoseCount: course.additionalDoseCount + 1 });
  });

/** Replaces the one-off reminder of the source. Null removes it. */
export const setOneOffReminder = (
  services: Services,
  sourceId: string,
  remindAt: Instant | null,
): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    if (remindAt !== null && !(remindAt > context.now)) {
      throw new DoseError('pastTime', `remindAt=${remindAt} is not after now=${context.now}`);
    }
    const { createCourse, oneOffReminder } = await readOnDemandState(sql, sourceId, context);
    if (oneOffReminder?.courseId) await deleteDoseCourse(sql, oneOffReminder.courseId);
    if (remindAt !== null) await writeDoseCourse(sql, createCourse(services.createId(), remindAt));
  });
