import { writeSnooze } from '../../database/snoozes';
import { isExpired, listCurrentOccurrences } from '../../domain/doses/currentOccurrences';
import type { SourceHistory } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import { readCurrentHistory } from '../doses/readHistory';

/** A dose that an edit moves from later today to a time that has passed keeps one reminder, at its old time. */
export const snoozeMovedDoses = async (
  sql: SqlExecutor,
  oldHistory: SourceHistory,
  source: Source,
  context: ScheduleContext,
): Promise<void> => {
  if (!source.reminders.isEnabled) return;
  const listOpen = (history: SourceHistory) =>
    listCurrentOccurrences(history, context.today, context).filter(({ status }) => status === 'due');
  const upcoming = listOpen(oldHistory).filter(({ dueAt }) => dueAt > context.now);
  for (const moved of listOpen(await readCurrentHistory(sql, source, context))) {
    const fireAt = upcoming.find(({ id }) => id === moved.id)?.dueAt;
    if (fireAt !== undefined && moved.dueAt <= context.now && !isExpired(moved, fireAt))
      await writeSnooze(sql, { occurrenceId: moved.id, sourceId: source.id, fireAt });
  }
};
