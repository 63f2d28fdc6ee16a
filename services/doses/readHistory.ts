import { listDoseCourses } from '../../database/doseCourses';
import { listHistoryEvents, readLatestIntervalEvent } from '../../database/doseEvents';
import { getCurrentStartDate } from '../../domain/doses/currentOccurrences';
import { getDayStartInstant } from '../../domain/schedule/context';
import { createEmptyHistory } from '../../domain/schedule/listOccurrences';
import type { SourceHistory } from '../../types/dose';
import type { Schedule, ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';

const LAST_DATE = '2999-12-31';

const hasScheduleKind = (source: Source, kind: Schedule['kind']): boolean =>
  source.phases.some(({ schedule }) => schedule.kind === kind);

const readBaseHistory = async (sql: SqlExecutor, source: Source): Promise<SourceHistory> => ({
  ...createEmptyHistory(source),
  latestIntervalEvent: hasScheduleKind(source, 'interval')
    ? await readLatestIntervalEvent(sql, source.id)
    : null,
});

const readRecords = async (
  sql: SqlExecutor,
  base: SourceHistory,
  range: DateRange,
  context: ScheduleContext,
): Promise<SourceHistory> => {
  const { source } = base;
  const courses = hasScheduleKind(source, 'onDemand')
    ? await listDoseCourses(
        sql,
        source.id,
        getDayStartInstant(range.startDate, context),
        getDayStartInstant(addLocalDays(range.endDate, 1), context),
      )
    : [];
  const courseIds = courses.map(({ id }) => id);
  return { ...base, courses, events: await listHistoryEvents(sql, source.id, range, courseIds) };
};

export const readHistory = async (
  sql: SqlExecutor,
  source: Source,
  range: DateRange,
  context: ScheduleContext,
): Promise<SourceHistory> => readRecords(sql, await readBaseHistory(sql, source), range, context);

/** Reads the records that decide the current and all future occurrences. Older ones stay unread. */
export const readCurrentHistory = async (
  sql: SqlExecutor,
  source: Source,
  context: ScheduleContext,
): Promise<SourceHistory> => {
  const base = await readBaseHistory(sql, source);
  return readRecords(
    sql,
    base,
    { startDate: getCurrentStartDate(base, context), endDate: LAST_DATE },
    context,
  );
};

export const readCurrentHistories = (
  sql: SqlExecutor,
  sources: Source[],
  context: ScheduleContext,
): Promise<SourceHistory[]> => Promise.all(sources.map((source) => readCurrentHistory(sql, source, context)));
