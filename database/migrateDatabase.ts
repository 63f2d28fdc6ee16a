import type { SqlExecutor } from '../types/sql';
import { NewerSchemaError } from './errors';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

/**
 * Applies each pending migration in its own transaction, together with its version number.
 * After a migration, foreign keys are off until the caller turns them on.
 */
export const migrateDatabase = async (
  sql: SqlExecutor,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> => {
  const [row] = await sql.getAll<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerSchemaError(storedVersion, migrations.length);

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    // Rebuilding a table would otherwise cascade. The default differs between builds of SQLite.
    await sql.executeScript('PRAGMA foreign_keys = OFF');
    await runTransaction(sql, () => sql.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`));
  }
};
