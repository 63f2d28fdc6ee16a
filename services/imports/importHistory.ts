import { MAX_DATE, MIN_DATE } from '../../constants/cycle';
import { deleteImportedCycleDays, insertCycleDays, listCycleDays } from '../../database/cycleDays';
import {
  deleteImportedCycleReviews,
  insertCycleReviews,
  listCycleReviews,
} from '../../database/cycleReviews';
import { deleteImport, insertImport, listImports } from '../../database/imports';
import {
  deleteImportedJournalEntries,
  insertJournalEntries,
  listJournalEntries,
} from '../../database/journalEntries';
import { ImportError } from '../../domain/imports/ImportError';
import {
  getHistoryRange,
  getImportedEntryId,
  subtractRecorded,
  type RecordedHistory,
} from '../../domain/imports/subtractRecorded';
import type { ImportedHistory, ImportSummary } from '../../types/imports';
import type { SqlExecutor } from '../../types/sql';
import type { Services } from '../createServices';

export type ImportControls = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

const ROWS_PER_BATCH = 400;
/** An edited entry can have moved to any date, so conflicts are looked up in the whole history. */
const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };

export const throwIfCancelled = ({ signal }: ImportControls): void => {
  if (signal?.aborted) throw new ImportError('cancelled');
};

const readRecordedHistory = async (sql: SqlExecutor): Promise<RecordedHistory> => ({
  cycleDays: await listCycleDays(sql, ALL_DATES),
  entries: await listJournalEntries(sql, ALL_DATES),
  reviews: await listCycleReviews(sql, ALL_DATES),
});

/** What `importHistory` would add and skip. It changes nothing. */
export const previewHistory = async (
  services: Services,
  history: ImportedHistory,
): Promise<ImportedHistory> => subtractRecorded(history, await services.database.read(readRecordedHistory));

/** Writes in one transaction, which a cancellation rolls back. Returns what was added. */
export const importHistory = (
  services: Services,
  history: ImportedHistory,
  controls: ImportControls = {},
): Promise<ImportedHistory> =>
  services.database.write(async (sql) => {
    const recorded = await readRecordedHistory(sql);
    const addition = subtractRecorded(history, recorded);
    if (getHistoryRange(addition) === null) return addition;

    const importId = services.createId();
    const importedAt = services.clock.getNow();
    const recordedIds = new Set(recorded.entries.map(({ id }) => id));
    const cycleDays = addition.cycleDays.map((day) => ({ ...day, importId }));
    const entries = addition.entries.map((entry) => {
      const id = getImportedEntryId(history.source, entry.date);
      return {
        ...entry,
        id: recordedIds.has(id) ? services.createId() : id,
        createdAt: importedAt,
        importId,
      };
    });

    await insertImport(sql, { id: importId, source: history.source, importedAt });
    await insertCycleReviews(
      sql,
      addition.excludedCycleStartDates.map((startDate) => ({ startDate, status: 'excluded', importId })),
    );
    const rowCount = Math.max(cycleDays.length, entries.length);
    for (let offset = 0; offset < rowCount; offset += ROWS_PER_BATCH) {
      await insertCycleDays(sql, cycleDays.slice(offset, offset + ROWS_PER_BATCH));
      await insertJournalEntries(sql, entries.slice(offset, offset + ROWS_PER_BATCH));
      controls.onProgress?.(Math.min(1, (offset + ROWS_PER_BATCH) / rowCount));
      throwIfCancelled(controls);
    }
    return addition;
  });

export const loadImports = (services: Services): Promise<ImportSummary[]> =>
  services.database.read(listImports);

/** A row that the user has edited no longer belongs to the import, and stays. */
export const removeImport = (services: Services, importId: string): Promise<void> =>
  services.database.write(async (sql) => {
    await deleteImportedCycleDays(sql, importId);
    await deleteImportedJournalEntries(sql, importId);
    await deleteImportedCycleReviews(sql, importId);
    await deleteImport(sql, importId);
  });
