import type { TableCell } from './columns';
import { containsRange, isQualitative, parseDetails } from './fields';

export type RowDetails = {
  unit: string;
  range: string;
  rangeCell: TableCell | undefined;
  /** False when `unit` is only the text found in the unit column. */
  hasKnownUnit: boolean;
  hasUnparsedText: boolean;
};

/** Under its title, any text is the range. Elsewhere it must hold a limit or a known result word. */
const readRangeText = (cell: TableCell): string => {
  const { range, unparsed } = parseDetails(cell.text);
  if (range !== '') return range;
  if (cell.role === 'range') return unparsed;
  const isRange = containsRange(unparsed) || isQualitative(unparsed);
  return isRange && cell.role !== 'flag' ? unparsed : '';
};

/** Takes the unit and the range from the cells around a result. */
export const readRowDetails = (cells: TableCell[]): RowDetails => {
  const parsedCells = cells.map((cell) => ({
    cell,
    ...parseDetails(cell.text),
    range: readRangeText(cell),
  }));
  const rangeCells = parsedCells.filter(({ range }) => range !== '');
  const titledRangeCells = rangeCells.filter(({ cell }) => cell.role === 'range');
  const usedRangeCells = titledRangeCells.length > 0 ? titledRangeCells : rangeCells.slice(0, 1);
  const unusedCells = parsedCells.filter(
    ({ cell, range, unparsed }) => unparsed !== '' && range === '' && cell.role !== 'flag',
  );
  const knownUnit = parsedCells.find(({ unit }) => unit !== '')?.unit;
  const otherUnitCell = unusedCells.find(
    ({ cell, unparsed }) => cell.role === 'unit' || (!knownUnit && /^\S{1,12}\/\S{1,12}$/.test(unparsed)),
  );
  const otherUnit = otherUnitCell?.cell.role === 'unit' ? otherUnitCell.cell.text : otherUnitCell?.unparsed;
  // Beside a range, "Normal" is a flag. Alone in the range column, it is the range.
  const normalCell = cells.find(({ role, text }) => role === 'range' && /^normal$/i.test(text));
  return {
    unit: otherUnit ?? knownUnit ?? '',
    range: usedRangeCells.map(({ range }) => range).join(' ') || (normalCell?.text ?? ''),
    rangeCell: usedRangeCells[0]?.cell,
    hasKnownUnit: knownUnit !== undefined,
    hasUnparsedText: unusedCells.some((cell) => cell !== otherUnitCell),
  };
};
