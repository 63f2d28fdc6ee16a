import { readSource } from '../../database/sources';
import { SourceError } from '../../domain/sources/errors';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';

export const requireSource = async (sql: SqlExecutor, sourceId: string): Promise<Source> => {
  const source = await readSource(sql, sourceId);
  if (!source) throw new SourceError('notFound', `sourceId=${sourceId}`);
  return source;
};
