import { listTableCells, type Column, type TableCell } from './columns';
import {
  hasComparator,
  isLabelledRange,
  isQualitative,
  matchValue,
  parseDetails,
  removeLeadingFlags,
  type ValueMatch,
} from './fields';
import type { Cell, PrintedLine } from './layout';
import { readRowDetails, type RowDetails } from './rowDetails';
import { LETTER, METHOD_NOTE } from './vocabulary';

/** What a line says if it is a result. `test` is empty when the name is on another line. */
export type RowCandidate = RowDetails & {
  test: string;
  value: string;
  /** `qualitative` is a known word such as "negative"; `text` is any other. */
  kind: 'numeric' | 'qualitative' | 'text';
  /** True when only a space separates the name from the value, as in a sentence. */
  isInline: boolean;
  nameCell: Cell | undefined;
  valueCell: Cell;
};

type LocatedValue = Omit<ValueMatch, 'isNumeric'> &
  Pick<RowCandidate, 'kind' | 'isInline'> & { cell: TableCell; nameInCell: string };

const MAX_TEXT_RESULT_WORD_COUNT = 5;
const MAX_INLINE_WORD_COUNT = 24;
/** Justified prose falls apart into more cells than a table has columns. */
const MAX_CELL_COUNT = 14;
const HAS_LETTER = new RegExp(LETTER);

const locateMatch = (cell: TableCell, match: ValueMatch, nameInCell = ''): LocatedValue => ({
  cell,
  nameInCell,
  value: match.value,
  remainder: match.remainder,
  kind: match.isNumeric ? 'numeric' : 'qualitative',
  isInline: nameInCell !== '' && !nameInCell.endsWith(':'),
});

/** A limit such as "<200" is the range if it follows the unit, or if a plain number follows it. */
const isLimitOfRange = (cells: TableCell[], index: number): boolean => {
  const next = matchValue(cells[index + 1]?.text ?? '');
  const followsUnit = index > 1 && parseDetails(cells[index - 1]?.text ?? '').unit !== '';
  return followsUnit || (next !== null && next.isNumeric && !hasComparator(next.value));
};

const findValueCell = (cells: TableCell[], firstIndex: number): LocatedValue | undefined => {
  const located = cells.flatMap((cell, index) => {
    const match = index >= firstIndex ? matchValue(cell.text) : null;
    if (!match) return [];
    if (cell.role === 'value') return [locateMatch(cell, match)];
    const isPlainNumber = match.isNumeric && !hasComparator(match.value);
    const isRange = cell.role === 'range' || (hasComparator(match.value) && isLimitOfRange(cells, index));
    return isRange && !isPlainNumber ? [] : [locateMatch(cell, match)];
  });
  return located.find(({ cell }) => cell.role === 'value') ?? findTextValue(cells) ?? located[0];
};

/** Free text ("Pale yellow", "2-4") is a result only under the title of a result column. */
const findTextValue = (cells: TableCell[]): LocatedValue | undefined => {
  const cell = cells.find(({ role }, index) => index > 0 && role === 'value');
  if (!cell || cell.text.split(' ').length > MAX_TEXT_RESULT_WORD_COUNT) return undefined;
  const isFlagOfNumber =
    removeLeadingFlags(cell.text) === '' &&
    cells.some((other) => other.role !== 'range' && matchValue(other.text)?.isNumeric);
  if (isFlagOfNumber) return undefined;
  const value = cell.text.replace(/^: ?/, '');
  return { cell, nameInCell: '', value, remainder: '', kind: 'text', isInline: false };
};

/** Finds a result in the name's own cell: the first value that only unit and range follow. */
const findInlineValue = (cell: TableCell): LocatedValue | undefined => {
  const words = cell.text.split(' ');
  if (words.length > MAX_INLINE_WORD_COUNT) return undefined;
  for (let index = 1; index < words.length; index++) {
    const text = words.slice(index).join(' ');
    const match = matchValue(text);
    const name = words.slice(0, index).join(' ');
    // In "Hepatitis A 0.3", the letter is part of the name and no flag.
    if (!match || /^[AN] /.test(text) || /(?:\d ?[-–]|[<>=])$/.test(name)) continue;
    const { unparsed } = parseDetails(match.remainder);
    if (unparsed === '' || isQualitative(unparsed) || isLabelledRange(unparsed)) {
      return locateMatch(cell, match, text.startsWith(':') ? `${name}:` : name);
    }
  }
  return undefined;
};

const isNameCell = (cell: TableCell): boolean => {
  if (!HAS_LETTER.test(cell.text) || removeLeadingFlags(cell.text) === '') return false;
  return cell.role === 'test' || (cell.role === 'unknown' && !matchValue(cell.text));
};

const continuesName = (cell: TableCell): boolean =>
  isNameCell(cell) && parseDetails(cell.text).unparsed === cell.text && !METHOD_NOTE.test(cell.text);

/** Removes footnote marks, a trailing colon and leaders. */
export const cleanTestName = (text: string): string =>
  text.replace(/^[-*•·#> ]+/, '').replace(/(?:[\s:*#†⁰¹²³⁴-⁹]|\.{2,})+$/, '');

/** Reads one line as a result. `columns` is empty when no header precedes the line. */
export const parseRow = (line: PrintedLine, columns: Column[]): RowCandidate | null => {
  if (line.cells.length > MAX_CELL_COUNT) return null;
  const cells = listTableCells(line, columns);
  const nameCell = cells.find(isNameCell);
  const located =
    findValueCell(cells, nameCell ? cells.indexOf(nameCell) + 1 : 0) ??
    (nameCell && findInlineValue(nameCell));
  if (!located) return null;

  const { cell: valueCell, value, kind, isInline } = located;
  const valueIndex = cells.indexOf(valueCell);
  const cellsBefore = cells.slice(nameCell ? cells.indexOf(nameCell) : 0, valueIndex);
  const nameCells = cellsBefore.filter((cell) => cell === nameCell || (nameCell && continuesName(cell)));
  const details = readRowDetails([
    { ...valueCell, text: located.remainder },
    ...cellsBefore.filter((cell) => !nameCells.includes(cell)),
    ...cells.slice(valueIndex + 1),
  ]);
  const test = cleanTestName(located.nameInCell || nameCells.map(({ text }) => text).join(' '));
  return { ...details, test, value, kind, isInline, nameCell, valueCell };
};
