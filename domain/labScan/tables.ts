import { findSecondTableStart, parseHeader, type Column } from './columns';
import { containsRange, hasComparator, isQualitative } from './fields';
import { areAligned, type PrintedLine, type Span } from './layout';
import { parseRow, type RowCandidate } from './parseRow';
import { METADATA_LABEL, NOTES_HEADING, REFERENCE_GROUP, TRAILING_CONNECTIVE } from './vocabulary';

export type TableLine = PrintedLine & { row: RowCandidate | null };

/** The lines from one header to the next. `columns` is empty above the first header. */
export type Table = { columns: Column[]; header: PrintedLine | null; lines: PrintedLine[] };

// Distances are multiples of the text height.
const ALIGNMENT_TOLERANCE = 1.5;
const MAX_ROW_DISTANCE = 7;
const MAX_TEXT_RANGE_WORD_COUNT = 5;
const MAX_NAME_WORD_COUNT = 12;
const MAX_INLINE_NAME_WORD_COUNT = 6;

const cropLine = (line: PrintedLine, isKept: (cell: Span) => boolean): PrintedLine => ({
  ...line,
  cells: line.cells.filter(isKept),
});

const splitSideBySide = (table: Table): Table[] => {
  const start = findSecondTableStart(table.columns);
  if (start === null) return [table];
  const boundary = start - (table.header?.height ?? 0);
  return [(cell: Span) => cell.left < boundary, (cell: Span) => cell.left >= boundary].map((isKept) => ({
    header: table.header,
    columns: table.columns.filter(isKept),
    lines: table.lines.map((line) => cropLine(line, isKept)).filter(({ cells }) => cells.length > 0),
  }));
};

/** Cuts a page at its headers. A page without one continues the `inheritedColumns`. */
export const listTables = (lines: PrintedLine[], inheritedColumns: Column[]): Table[] => {
  const tables: Table[] = [{ columns: [], header: null, lines: [] }];
  for (const line of lines) {
    const columns = parseHeader(line);
    if (columns) tables.push({ columns, header: line, lines: [] });
    else tables.at(-1)?.lines.push(line);
  }
  if (tables.length === 1) return [{ columns: inheritedColumns, header: null, lines }];
  return tables.flatMap(splitSideBySide);
};

export const isTestName = (name: string): boolean => {
  const words = name.split(/[\s/,:()<>–-]+/).filter(Boolean);
  return (
    name.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !METADATA_LABEL.test(name) &&
    !NOTES_HEADING.test(name) &&
    !isQualitative(name) &&
    !words.every((word) => REFERENCE_GROUP.test(word))
  );
};

/** True when the line is a result by its content alone, wherever it stands. */
const isSelfEvident = (row: RowCandidate, isInNotes: boolean): boolean => {
  if (row.kind === 'text') return false;
  const hasRange = containsRange(row.range);
  const isComplete = row.hasKnownUnit && hasRange;
  if (row.isInline) {
    const isPhrase =
      row.test.split(' ').length > MAX_INLINE_NAME_WORD_COUNT || TRAILING_CONNECTIVE.test(row.test);
    return !isPhrase && (isComplete || (!isInNotes && row.unit.includes('/')));
  }
  if (isComplete || row.test === '') return isComplete;
  if (isInNotes && (!hasRange || hasComparator(row.value))) return false;
  return !row.hasUnparsedText && (row.kind === 'qualitative' || row.hasKnownUnit || hasRange);
};

/** True when the value stands in the table's result column, which makes up for missing details. */
const isInResultColumn = (row: RowCandidate, valueSpans: Span[], textHeight: number): boolean => {
  const hasDetails = row.unit !== '' || row.range !== '';
  if (row.isInline) return row.range !== '' && !TRAILING_CONNECTIVE.test(row.test);
  const hasProse = row.range.split(' ').length > MAX_TEXT_RANGE_WORD_COUNT && !containsRange(row.range);
  if (hasProse || (row.hasUnparsedText && !hasDetails)) return false;
  return valueSpans.some((span) => areAligned(row.valueCell, span, ALIGNMENT_TOLERANCE * textHeight));
};

/** Decides for each line of `table` whether it is a result. */
export const readTableLines = ({ columns, header, lines }: Table): TableLine[] => {
  const titleSpans = columns.filter(({ role }) => role === 'value');
  let previous: { line: PrintedLine; valueSpans: Span[] } | null = header && {
    line: header,
    valueSpans: titleSpans,
  };
  let isInNotes = false;

  return lines.map((line) => {
    const row = parseRow(line, columns);
    const continuesTable =
      row !== null &&
      previous !== null &&
      !isInNotes &&
      line.centerY - previous.line.centerY < MAX_ROW_DISTANCE * line.height &&
      isInResultColumn(row, previous.valueSpans, line.height);
    const isResult =
      row !== null &&
      (row.test === '' || isTestName(row.test)) &&
      (continuesTable || isSelfEvident(row, isInNotes));

    if (isResult) {
      previous = { line, valueSpans: [...titleSpans, row.valueCell] };
      isInNotes = false;
    } else if (
      NOTES_HEADING.test(line.cells[0]?.text ?? '') ||
      /end of report/i.test(line.cells.at(-1)?.text ?? '')
    ) {
      isInNotes = true;
    }
    return { ...line, row: isResult ? row : null };
  });
};
