import { writeSnooze } from '../../database/snoozes';
import type { Occurrence } from '../../types/dose';
import type { SqlExecutor } from '../../types/sql';
import type { Clock } from '../../types/dependencies/core';
import { addLocalDays } from '../../utils/localDate';
import { readOccurrences, readScheduleContext } from '../doses/readOccurrences';

/** The range covers a change of the reminder zone, which can move today by a day. */
const readOpenDoses = async (sql: SqlExecutor, clock: Clock, sourceId?: string): Promise<Occurrence[]> => {
  const context = await readScheduleContext(sql, clock);
  const range = { startDate: addLocalDays(context.today, -1), endDate: addLocalDays(context.today, 1) };
  return (await readOccurrences(sql, range, context, sourceId)).filter(
    ({ status, source }) => status === 'due' && source.reminders.isEnabled,
  );
};

/**
 * Runs `moveDoses`, which changes times or the reminder zone. A dose that it moves from the future into the past
 * keeps one reminder at its old time, unless a later dose of its source is due by then.
 */
export const snoozeMovedDoses = async (
  sql: SqlExecutor,
  { clock, sourceId }: { clock: Clock; sourceId?: string },
  moveDoses: () => Promise<void>,
): Promise<void> => {
  const now = clock.getNow();
  const upcoming = (await readOpenDoses(sql, clock, sourceId)).filter(({ dueAt }) => dueAt > now);
  await moveDoses();
  const open = await readOpenDoses(sql, clock, sourceId);
  for (const moved of open.filter(({ dueAt }) => dueAt <= now)) {
    const fireAt = upcoming.find(({ id }) => id === moved.id)?.dueAt;
    if (fireAt === undefined) continue;
    const isSuperseded = open.some(
      (other) => other.sourceId === moved.sourceId && other.dueAt > moved.dueAt && other.dueAt <= fireAt,
    );
    if (!isSuperseded) await writeSnooze(sql, { occurrenceId: moved.id, sourceId: moved.sourceId, fireAt });
  }
};
