import type { DoseSlot } from '../types/dose';
import type { SqlExecutor } from '../types/sql';
import type { Instant } from '../types/time';

/** The time of the last Undo of an occurrence. A queued tap that is older must not complete it again. */
export const readReversalTime = async (sql: SqlExecutor, occurrenceId: string): Promise<Instant | null> => {
  const [row] = await sql.getAll<{ reverted_at: Instant }>(
    'SELECT reverted_at FROM dose_reversals WHERE occurrence_id = ?',
    [occurrenceId],
  );
  return row?.reverted_at ?? null;
};

export const writeReversal = async (sql: SqlExecutor, slot: DoseSlot, revertedAt: Instant): Promise<void> => {
  await sql.run(
    'INSERT OR REPLACE INTO dose_reversals (occurrence_id, source_id, reverted_at) VALUES (?, ?, ?)',
    [slot.id, slot.sourceId, revertedAt],
  );
};
