import type { ScannedRow } from '../../types/scan';
import { getLowerMedian } from '../../utils/statistics';
import { getCellRole, type Column } from './columns';
import { containsRange, parseDetails } from './fields';
import { areAligned, mergeBoxes, type Cell, type PrintedLine } from './layout';
import { cleanTestName } from './parseRow';
import {
  collectParts,
  getDistance,
  isUnfinished,
  listRowBlocks,
  type RowBlock,
  type WrappedPart,
} from './rowBlocks';
import { isTestName, type Table, type TableLine } from './tables';
import { METHOD_NOTE, NOTES_HEADING, SECTION_HEADING } from './vocabulary';

type TableMetrics = {
  /** The usual distance from one result to the next. Lines of one cell stand closer. */
  rowPitch: number;
  /** Where text in the name column has to wrap. */
  nameColumnEnd: number;
};

// Distances are multiples of the text height.
const MAX_INDENT = 2;
const CELL_PADDING = 1.5;
/** A line that is smaller, or closer, by this factor is clearly so. */
const CLEARLY_LESS = 0.85;

const isUpperCase = (text: string): boolean => !/[a-z]{2}/.test(text);

/** True when the first word of `lower` would not have fitted behind `upper`. */
const isLineFull = (upper: Cell, lower: Cell, nameColumnEnd: number): boolean => {
  const characterWidth = (lower.right - lower.left) / lower.text.length;
  const wordWidth = (`${lower.text} `.indexOf(' ') + 1) * characterWidth;
  return (
    upper.right + wordWidth > nameColumnEnd &&
    !upper.text.endsWith(')') &&
    isUpperCase(upper.text) === isUpperCase(lower.text)
  );
};

/** A unit or a bare range marks the line of another test, whose result is missing. */
const hasOwnDetails = ({ cells }: PrintedLine): boolean =>
  cells
    .slice(1)
    .map(({ text }) => parseDetails(text))
    .some(({ unit, range }) => unit !== '' || range !== '');

const collectName = (block: RowBlock, { rowPitch, nameColumnEnd }: TableMetrics): WrappedPart[] => {
  const { row, line: rowLine } = block;
  return collectParts(row.test, block, (line, neighbor) => {
    const [cell] = line.cells;
    if (!cell || cell.right > row.valueCell.left || METHOD_NOTE.test(cell.text)) return undefined;
    if (hasOwnDetails(line)) return undefined;
    const isAbove = line.centerY < rowLine.centerY;
    const distance = getDistance(line, neighbor.line);
    const neighborCell = neighbor.line === rowLine ? row.nameCell : neighbor.line.cells[0];
    if (!neighborCell)
      return (isAbove || distance < rowLine.height) && isTestName(cell.text) ? cell.text : undefined;

    const isSameColumn = Math.abs(cell.left - neighborCell.left) <= MAX_INDENT * rowLine.height;
    const isSmallPrint = line.height < CLEARLY_LESS * rowLine.height;
    if (!isSameColumn || isSmallPrint || NOTES_HEADING.test(cell.text)) return undefined;
    const [upper, lower] = isAbove ? [cell, neighborCell] : [neighborCell, cell];
    if (isUnfinished(upper.text) || (!isAbove && /^(?:\(|[a-zäöü]{2})/.test(lower.text))) return cell.text;
    const isTight = distance < CLEARLY_LESS * rowPitch;
    if (isTight && !isAbove) return cell.text;
    const isWrapped = isTight || isLineFull(upper, lower, nameColumnEnd);
    return isWrapped && !SECTION_HEADING.test(cell.text) ? cell.text : undefined;
  });
};

const collectRange = (block: RowBlock, columns: Column[], nameParts: WrappedPart[]): WrappedPart[] => {
  const { range, rangeCell, nameCell } = block.row;
  const isInRangeColumn = (cell: Cell) =>
    cell.left > (nameCell?.right ?? 0) &&
    (getCellRole(cell, columns) === 'range' ||
      (rangeCell !== undefined && areAligned(cell, rangeCell, block.line.height)));

  const hasRangeCell = ({ cells }: PrintedLine) => cells.some(isInRangeColumn);
  const rangeBlock = {
    ...block,
    above: block.above.filter(hasRangeCell),
    below: block.below.filter(hasRangeCell),
  };

  return collectParts(range, rangeBlock, (line, neighbor) => {
    const [firstCell] = line.cells;
    const hasOwnName =
      firstCell !== undefined &&
      !isInRangeColumn(firstCell) &&
      !METHOD_NOTE.test(firstCell.text) &&
      !nameParts.some((part) => part.line === line) &&
      isTestName(firstCell.text) &&
      line.height >= CLEARLY_LESS * block.line.height;
    const text = line.cells
      .filter(isInRangeColumn)
      .map((cell) => cell.text)
      .join(' ');
    const isRangeText = containsRange(text) || text.endsWith(':') || /[-:]$/.test(neighbor.text);
    return isRangeText && !hasOwnName ? text : undefined;
  });
};

const joinWrappedText = (parts: WrappedPart[], getSeparator: (text: string) => string): string =>
  parts
    .map(({ text }) => text)
    .filter(Boolean)
    .reduce((joined, text) => (joined === '' ? text : joined + getSeparator(joined) + text), '');

const getNameSeparator = (text: string): string => (/\S-$/.test(text) ? '' : ' ');

const getRangeSeparator = (text: string): string =>
  containsRange(text) && !/[-:;,]$/.test(text) ? '; ' : ' ';

const measureTable = (blocks: RowBlock[], { header, columns }: Table): TableMetrics => {
  const distances = blocks.flatMap((block, index) => {
    const previous = blocks[index - 1];
    const upper = previous ? (previous.below.at(-1) ?? previous.line) : header;
    return upper ? [getDistance(block.above.at(-1) ?? block.line, upper)] : [];
  });
  const nextTitle = columns[columns.findIndex(({ role }) => role === 'test') + 1];
  const paddedValueStarts = blocks.map(
    ({ row, line }) => Math.min(row.valueCell.left, nextTitle?.left ?? Infinity) - CELL_PADDING * line.height,
  );
  const nameEnds = blocks.map(({ row }) => row.nameCell?.right ?? 0);
  return {
    rowPitch: getLowerMedian(distances),
    nameColumnEnd: Math.max(getLowerMedian(paddedValueStarts), ...nameEnds),
  };
};

/** Completes each result with the parts of its name and range that wrap onto other lines. */
export const joinWrappedRows = (table: Table, lines: TableLine[]): Omit<ScannedRow, 'pageIndex'>[] => {
  const blocks = listRowBlocks(lines, table.header);
  const metrics = measureTable(blocks, table);
  let unusedLines: PrintedLine[] = [];
  return blocks.flatMap((block) => {
    // With even spacing, a line that did not end the previous name can still start this one.
    const nameParts = collectName({ ...block, above: [...block.above, ...unusedLines] }, metrics);
    const rangeParts = collectRange(block, table.columns, nameParts);
    const usedLines = [...nameParts, ...rangeParts].map(({ line }) => line);
    unusedLines = block.below.filter((line) => !usedLines.includes(line)).reverse();

    const test = cleanTestName(joinWrappedText(nameParts, getNameSeparator));
    if (test === '') return [];
    const { value, unit } = block.row;
    const range = joinWrappedText(rangeParts, getRangeSeparator);
    return [{ test, value, unit, range, box: mergeBoxes(usedLines.map(({ box }) => box)) }];
  });
};
