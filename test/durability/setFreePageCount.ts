import type { Services } from '../../services/createServices';

/** Limits the growth of the open database. Beyond it, SQLite fails with SQLITE_FULL, as it does on a full disk. */
export const setFreePageCount = ({ database }: Services, freePageCount: number) =>
  database.read(async (sql) => {
    const [{ page_count: pageCount }] = await sql.getAll('PRAGMA page_count');
    await sql.getAll(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
  });
