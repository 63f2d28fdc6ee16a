import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ImportError } from '../domain/imports/ImportError';
import { parseImportFile } from '../domain/imports/parseImportFile';
import type { DateOrder, ParsedImport, ParseOptions } from '../types/imports';
import { fromSystemDate, isLocalDate } from '../utils/localDate';

const DATE_ORDERS = new Map<string, DateOrder>([
  ['dmy', 'dayFirst'],
  ['mdy', 'monthFirst'],
]);

/** Runs the app's parsers on a file, which is read in ranges as on a phone. */
export const parseImportPath = async (path: string, options: ParseOptions): Promise<ParsedImport> => {
  const file = await open(path);
  const readRange = async (offset: number, byteLength: number) => {
    const { buffer, bytesRead } = await file.read(new Uint8Array(byteLength), 0, byteLength, offset);
    return buffer.subarray(0, bytesRead);
  };
  try {
    return await parseImportFile({ byteLength: (await file.stat()).size, readRange }, options);
  } finally {
    await file.close();
  }
};

const parseFlags = (flags: string[]): ParseOptions => {
  const { values } = parseArgs({
    args: flags,
    options: { password: { type: 'string' }, 'date-order': { type: 'string' }, today: { type: 'string' } },
  });
  const { password, 'date-order': orderName, today = fromSystemDate(new Date()) } = values;
  const dateOrder = DATE_ORDERS.get(orderName ?? '');
  if (orderName !== undefined && !dateOrder) throw new Error(`--date-order=${orderName} must be dmy or mdy`);
  if (!isLocalDate(today)) throw new Error(`--today=${today} must be YYYY-MM-DD`);
  return { password, dateOrder, today };
};

const describeError = ({ message, reason, example }: ImportError): string =>
  [
    message,
    example && `line ${example.lineNumber}: ${example.value}`,
    reason === 'passwordRequired' && 'pass --password TEXT',
    reason === 'dateOrderRequired' && 'pass --date-order dmy or mdy',
  ]
    .filter(Boolean)
    .join('; ');

export const parseImport = async (path: string, flags: string[]): Promise<unknown> => {
  const parsed = await parseImportPath(path, parseFlags(flags)).catch((error: unknown) => {
    throw error instanceof ImportError ? new Error(describeError(error)) : error;
  });
  if (parsed.kind === 'history') return parsed.history;

  const { tables } = parsed.contents.dataset;
  const listRecords = (name: string) =>
    tables[name]?.rows.map((row) =>
      Object.fromEntries(row.map((value, index) => [tables[name]?.columns[index], value])),
    );
  return {
    source: 'rondel',
    cycleDays: listRecords('cycle_days'),
    entries: listRecords('journal_entries'),
    skipped: [],
  };
};
