import { MILLISECONDS_PER_DAY } from '../../constants/time';
import type { DoseCourse, Occurrence, SourceHistory } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { DateRange, Instant, LocalDateTime } from '../../types/time';
import { addLocalDays, joinDateTime } from '../../utils/localDate';
import { getDayStartInstant } from './context';
import { createOccurrence, getDueFields } from './createOccurrence';
import { getCurrentPhase, isPaused } from './phases';

const DOSE_INTERVAL = MILLISECONDS_PER_DAY;

const listDoseTimes = ({ startedAt, remindAt, additionalDoseCount }: DoseCourse): Instant[] => {
  if (startedAt === null) return remindAt === null ? [] : [remindAt];
  return Array.from({ length: additionalDoseCount + 1 }, (_, index) => startedAt + index * DOSE_INTERVAL);
};

export const createCourseOccurrence = (
  source: Source,
  { courseId, index, dueAt }: { courseId: string; index: number; dueAt: Instant },
  context: ScheduleContext,
): Occurrence => {
  const dueFields = getDueFields(dueAt, context);
  const { dose } = getCurrentPhase(source, joinDateTime(dueFields.dueDate, dueFields.dueTime));
  return createOccurrence(
    source,
    { ...dueFields, stepId: String(index), cadence: 'onDemand', dose, courseId },
    context,
  );
};

/** A pause ends the open doses of a course, and so does a switch to a regular schedule. */
const isOnDemandAt = (source: Source, dateTime: LocalDateTime): boolean =>
  !isPaused(source, dateTime) && getCurrentPhase(source, dateTime).schedule.kind === 'onDemand';

/** `history.courses` is in order of start. A start ends the course before it. */
export const listOnDemandOccurrences = (
  { source, courses }: SourceHistory,
  range: DateRange,
  context: ScheduleContext,
): Occurrence[] => {
  if (courses.length === 0) return [];
  const startAt = getDayStartInstant(range.startDate, context);
  const endAt = getDayStartInstant(addLocalDays(range.endDate, 1), context);
  return courses.flatMap((course, courseIndex) => {
    const replacedAt = (course.startedAt === null ? null : courses[courseIndex + 1]?.startedAt) ?? Infinity;
    return listDoseTimes(course)
      .map((dueAt, index) => ({ courseId: course.id, index, dueAt }))
      .filter(({ dueAt }) => dueAt >= startAt && dueAt < Math.min(endAt, replacedAt))
      .map((dose) => createCourseOccurrence(source, dose, context))
      .filter(({ dueDate, dueTime }) => isOnDemandAt(source, joinDateTime(dueDate, dueTime)));
  });
};

/** The latest course while "Add a day" can extend it: until the dose that it would add is a day overdue. */
export const findExtendableCourse = ({ courses }: SourceHistory, now: Instant): DoseCourse | null => {
  const course = courses.at(-1);
  if (!course || course.startedAt === null || course.additionalDoseCount === 0) return null;
  return now < course.startedAt + (course.additionalDoseCount + 2) * DOSE_INTERVAL ? course : null;
};
