import type { SqlExecutor } from '../types/sql';
import type { Instant } from '../types/time';

/** Returns false when `actionId` was recorded before. */
export const insertAppliedAction = async (
  sql: SqlExecutor,
  actionId: string,
  appliedAt: Instant,
): Promise<boolean> =>
  (await sql.run('INSERT OR IGNORE INTO applied_actions (action_id, applied_at) VALUES (?, ?)', [
    actionId,
    appliedAt,
  ])) > 0;

/** Newest first. Includes actions that changed nothing. */
export const listRecentAppliedActionIds = async (sql: SqlExecutor, limit: number): Promise<string[]> => {
  const rows = await sql.getAll<{ action_id: string }>(
    'SELECT action_id FROM applied_actions ORDER BY applied_at DESC LIMIT ?',
    [limit],
  );
  return rows.map((row) => row.action_id);
};
