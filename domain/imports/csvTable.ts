import Papa from 'papaparse';
import type { DateOrder, SkipReason } from '../../types/imports';
import { inferDateOrder } from './dates';
import { ImportError } from './ImportError';

const DELIMITERS = [',', ';', '\t', '|'];
/** Leaves room for a title and remarks above the header. */
const MAX_HEADER_LINE_NUMBER = 30;

/** Says which field a header cell names, and which fields make a row the header of this format. */
export type CsvFormat = {
  findField(headerCell: string): string | undefined;
  isHeader(fields: Set<string>): boolean;
};

export type CsvHeader = {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  fields: (string | undefined)[];
};

/** `cells` holds the non-empty cells by field. */
export type CsvRow = { lineNumber: number; cells: Map<string, string> };

type Skip = (reason: SkipReason, text: string, lineNumber?: number) => void;

/**
 * Papa Parse guesses the delimiter from the first rows, which a title misleads. So the header is the row that names
 * the most fields under any delimiter.
 */
export const findCsvHeader = (text: string, format: CsvFormat): CsvHeader | null => {
  let header: CsvHeader | null = null;
  let maxFieldCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_LINE_NUMBER,
    });
    for (const [rowIndex, rawCells] of data.entries()) {
      const cells = rawCells.map((cell) => cell.trim());
      const fields = cells.map(format.findField);
      const knownFields = new Set(fields.filter((field) => field !== undefined));
      if (knownFields.size <= maxFieldCount || !format.isHeader(knownFields)) continue;
      header = { delimiter, rowIndex, cells, fields };
      maxFieldCount = knownFields.size;
    }
  }
  return header;
};

const assertDistinctFields = ({ cells, fields, rowIndex }: CsvHeader): void => {
  const duplicateField = fields.find(
    (field, index) => field !== undefined && fields.indexOf(field) !== index,
  );
  if (duplicateField === undefined) return;
  const value = cells.filter((_, index) => fields[index] === duplicateField).join(', ');
  throw new ImportError('duplicateColumn', { example: { value, lineNumber: rowIndex + 1 } });
};

/** Returns the rows below the header. Reports each unknown column that holds data, and each row with surplus cells. */
export const readCsvRows = (text: string, header: CsvHeader, skip: Skip): CsvRow[] => {
  assertDistinctFields(header);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter, newline: '\n' });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ImportError('unclosedQuote', {
      example: { value: '"', lineNumber: (quoteError.row ?? 0) + 1 },
    });
  }

  const rows: CsvRow[] = [];
  const unknownColumnNames = new Set<string>();
  for (const [rowIndex, rawCells] of data.entries()) {
    const values = rawCells.map((cell) => cell.trim());
    if (
      rowIndex <= header.rowIndex ||
      values.every((value, index) => value === '' || value === header.cells[index])
    )
      continue;
    const lineNumber = rowIndex + 1;
    if (values.slice(header.cells.length).some(Boolean)) {
      skip('invalidRow', values.join(header.delimiter), lineNumber);
      continue;
    }
    const cells = new Map<string, string>();
    for (const [index, value] of values.entries()) {
      const field = header.fields[index];
      if (value === '') continue;
      if (field === undefined) unknownColumnNames.add(header.cells[index] || value);
      else cells.set(field, value);
    }
    if (cells.size > 0) rows.push({ lineNumber, cells });
  }
  for (const name of unknownColumnNames) skip('unsupported', name);
  return rows;
};

export const inferCsvDateOrder = (rows: CsvRow[], dateFields: string[]): DateOrder | undefined =>
  inferDateOrder(
    rows.flatMap(({ cells, lineNumber }) =>
      dateFields.map((field) => ({ value: cells.get(field) ?? '', lineNumber })),
    ),
  );
