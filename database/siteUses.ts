import { SITE_IDS } from '../constants/sites';
import type { LastUseBySite, SiteId } from '../types/site';
import type { SqlExecutor } from '../types/sql';
import type { Instant } from '../types/time';

/** One index lookup per site, where GROUP BY would scan the whole history. */
export const readLastUseBySite = async (sql: SqlExecutor): Promise<LastUseBySite> => {
  const rows = await sql.getAll<{ site_id: SiteId; done_at: Instant | null }>(
    `SELECT sites.value AS site_id, (SELECT MAX(done_at) FROM dose_events WHERE site = sites.value) AS done_at
     FROM json_each(?) AS sites`,
    [JSON.stringify(SITE_IDS)],
  );
  return Object.fromEntries(
    rows.flatMap((row) => (row.done_at === null ? [] : [[row.site_id, row.done_at]])),
  );
};
