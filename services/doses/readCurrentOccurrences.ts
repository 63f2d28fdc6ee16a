import { listSources } from '../../database/sources';
import { isCurrent, listCurrentOccurrences } from '../../domain/doses/currentOccurrences';
import { compareByDueTime } from '../../domain/schedule/listOccurrences';
import type { CurrentOccurrence, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import { readCurrentHistories, readCurrentHistory } from './readHistory';

/** Reads the occurrences of all sources from yesterday, or from an overdue change, to `endDate`. */
export const readCurrentOccurrences = async (
  sql: SqlExecutor,
  context: ScheduleContext,
  endDate: LocalDate,
): Promise<CurrentOccurrence[]> => {
  const histories = await readCurrentHistories(sql, await listSources(sql), context);
  return histories
    .flatMap((history) => listCurrentOccurrences(history, endDate, context))
    .sort(compareByDueTime);
};

/** Whether `occurrence` is one of today's items at `context.now`. */
export const readIsCurrent = async (
  sql: SqlExecutor,
  { id, source }: Occurrence,
  context: ScheduleContext,
): Promise<boolean> =>
  listCurrentOccurrences(await readCurrentHistory(sql, source, context), context.today, context).some(
    (occurrence) => occurrence.id === id && isCurrent(occurrence, context),
  );
