import type { BackupContents } from './backup';
import type { CycleDay } from './cycle';
import type { JournalEntryInput } from './journal';
import type { Instant, LocalDate } from './time';

export type ImportSource = 'clue' | 'flo' | 'appleHealth' | 'drip' | 'spreadsheet';

export type DateOrder = 'dayFirst' | 'monthFirst';

export type SkipReason =
  | 'ownEntry'
  | 'alreadyImported'
  | 'futureDate'
  | 'invalidDate'
  | 'invalidRange'
  | 'longRange'
  | 'invalidRow'
  | 'invalidValue'
  | 'implausibleTemperature'
  | 'excludedValue'
  | 'secondValue'
  | 'tooLong'
  | 'unsupported';

/** `value` is text of the file, or a LocalDate. `lineNumber` is the 1-based row of a CSV file. */
export type SkipExample = { value: string; lineNumber?: number };

/** `examples` holds the first distinct values. */
export type SkipGroup = {
  reason: SkipReason;
  count: number;
  examples: SkipExample[];
  hasMoreExamples: boolean;
};

/** `isLevelAssumed`: the file records bleeding without a level. */
export type ImportedDay = Omit<CycleDay, 'importId'> & { isLevelAssumed: boolean };

/** What another tracker recorded, oldest first, with at most one day and one entry per date. */
export type ImportedHistory = {
  source: ImportSource;
  cycleDays: ImportedDay[];
  entries: JournalEntryInput[];
  excludedCycleStartDates: LocalDate[];
  skipped: SkipGroup[];
};

export type ParsedImport =
  { kind: 'history'; history: ImportedHistory } | { kind: 'dataExport'; contents: BackupContents };

/** The user's answers to the questions that a file raised. */
export type ImportAnswers = { password?: string; dateOrder?: DateOrder };

export type ParseOptions = ImportAnswers & {
  today: LocalDate;
  /** Awaited between chunks of a large file. A rejection ends the parse with that error. */
  onProgress?: (fraction: number) => Promise<void>;
};

/** Random access to a file that may not fit in memory. */
export type ByteSource = {
  byteLength: number;
  readRange(offset: number, byteLength: number): Promise<Uint8Array>;
};

/** Passes the contents to `onChunk` in order, and waits for each call. */
export type ChunkStream = (onChunk: (chunk: Uint8Array) => Promise<void> | void) => Promise<void>;

export type ImportRecord = { id: string; source: ImportSource; importedAt: Instant };

/** The counts are of the rows that still belong to the import. */
export type ImportSummary = ImportRecord & { dayCount: number; entryCount: number };
