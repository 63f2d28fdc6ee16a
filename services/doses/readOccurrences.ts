import { readDoseCourse } from '../../database/doseCourses';
import { readDoseEvent } from '../../database/doseEvents';
import { readReminderSettings } from '../../database/reminderSettings';
import { listSources, readSource } from '../../database/sources';
import { DoseError } from '../../domain/doses/errors';
import { createScheduleContext } from '../../domain/schedule/context';
import { toRecordedOccurrence } from '../../domain/schedule/createOccurrence';
import { compareByDueTime, listOccurrences } from '../../domain/schedule/listOccurrences';
import type { Clock } from '../../types/dependencies/core';
import type { Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange } from '../../types/time';
import { addLocalDays, isLocalDate } from '../../utils/localDate';
import { parseOccurrenceId } from '../../utils/occurrenceId';
import { toLocalDate } from '../../utils/timeZone';
import type { Services } from '../createServices';
import { readHistory } from './readHistory';

type ScheduleOperation<Result> = (sql: SqlExecutor, context: ScheduleContext) => Promise<Result>;

export const readScheduleContext = async (sql: SqlExecutor, clock: Clock): Promise<ScheduleContext> =>
  createScheduleContext(clock.getNow(), (await readReminderSettings(sql)).timeZone ?? clock.getTimeZone());

export const readWithContext = <Result>(
  { database, clock }: Services,
  operation: ScheduleOperation<Result>,
): Promise<Result> => database.read(async (sql) => operation(sql, await readScheduleContext(sql, clock)));

export const writeWithContext = <Result>(
  { database, clock }: Services,
  operation: ScheduleOperation<Result>,
): Promise<Result> => database.write(async (sql) => operation(sql, await readScheduleContext(sql, clock)));

/** Reads the occurrences of `sources` that are listed in `range`, in order of due time. */
export const readOccurrencesOfSources = async (
  sql: SqlExecutor,
  sources: Source[],
  range: DateRange,
  context: ScheduleContext,
): Promise<Occurrence[]> => {
  const histories = await Promise.all(sources.map((source) => readHistory(sql, source, range, context)));
  return histories.flatMap((history) => listOccurrences(history, range, context)).sort(compareByDueTime);
};

/** Without `sourceId`, it reads the occurrences of all sources. */
export const readOccurrences = async (
  sql: SqlExecutor,
  range: DateRange,
  context: ScheduleContext,
  sourceId?: string,
): Promise<Occurrence[]> => {
  const sources = sourceId === undefined ? await listSources(sql) : [await readSource(sql, sourceId)];
  return readOccurrencesOfSources(
    sql,
    sources.filter((source) => source !== null),
    range,
    context,
  );
};

/** The dates on which an unrecorded occurrence with `key` can be due. */
const readKeyRange = async (
  sql: SqlExecutor,
  key: string,
  context: ScheduleContext,
): Promise<DateRange | null> => {
  if (isLocalDate(key)) return { startDate: key, endDate: key };
  const course = await readDoseCourse(sql, key);
  const firstDoseAt = course?.startedAt ?? course?.remindAt ?? null;
  if (!course || firstDoseAt === null) return null;
  const startDate = toLocalDate(firstDoseAt, context.timeZone);
  // A clock change can move the last dose past midnight.
  return { startDate, endDate: addLocalDays(startDate, course.additionalDoseCount + 1) };
};

export const readOccurrence = async (
  sql: SqlExecutor,
  occurrenceId: string,
  context: ScheduleContext,
): Promise<Occurrence | null> => {
  const { sourceId, key } = parseOccurrenceId(occurrenceId);
  const source = await readSource(sql, sourceId);
  if (!source) return null;
  const event = await readDoseEvent(sql, occurrenceId);
  if (event) return toRecordedOccurrence(source, event);
  const range = await readKeyRange(sql, key, context);
  if (!range) return null;
  const occurrences = listOccurrences(await readHistory(sql, source, range, context), range, context);
  return occurrences.find(({ id }) => id === occurrenceId) ?? null;
};

export const requireOccurrence = async (
  sql: SqlExecutor,
  occurrenceId: string,
  context: ScheduleContext,
): Promise<Occurrence> => {
  const occurrence = await readOccurrence(sql, occurrenceId, context);
  if (!occurrence) throw new DoseError('notFound', `occurrenceId=${occurrenceId}`);
  return occurrence;
};

export const loadOccurrences = (
  services: Services,
  range: DateRange,
  sourceId?: string,
): Promise<Occurrence[]> =>
  readWithContext(services, (sql, context) => readOccurrences(sql, range, context, sourceId));

export const loadOccurrence = (services: Services, occurrenceId: string): Promise<Occurrence | null> =>
  readWithContext(services, (sql, context) => readOccurrence(sql, occurrenceId, context));
