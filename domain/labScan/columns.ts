import { findDates } from './dates';
import { matchValue } from './fields';
import type { Cell, PrintedLine, Span } from './layout';
import { COLUMN_TITLES, METHOD_NOTE, VALUE_TITLE } from './vocabulary';

export type ColumnRole = keyof typeof COLUMN_TITLES | 'unknown';

export type TableCell = Cell & { role: ColumnRole };

/** A cell of a table header. */
export type Column = TableCell;

const MAX_TITLE_WORD_COUNT = 5;
const EMPTY_MARK = /^(?:[-–—.:]+|n\/a)$/i;
const MAIN_ROLES: ColumnRole[] = ['test', 'value', 'unit', 'range'];
const ROLES_BY_PRECEDENCE = ['ignored', 'value', 'range', 'unit', 'flag', 'test'] as const;

const getTitleRole = (title: string): ColumnRole => {
  if (title.split(' ').length > MAX_TITLE_WORD_COUNT || /: ?\S/.test(title)) return 'unknown';
  if (/^lab(?:oratory)? (?:test|result|value)/i.test(title)) return getTitleRole(title.replace(/^\S+ /, ''));
  const role = ROLES_BY_PRECEDENCE.find((candidate) => COLUMN_TITLES[candidate].test(title));
  return role ?? (VALUE_TITLE.test(title) ? 'value' : 'unknown');
};

const getTitleDate = (column: Column): string => findDates(column.text)[0]?.readings[0] ?? '';

/** In a cumulative report, dates head the result columns. Only the latest one is read. */
const assignDatedColumns = (columns: Column[]): Column[] => {
  const datedColumns = columns
    .filter((column) => column.role === 'unknown' && getTitleDate(column))
    .sort((a, b) => getTitleDate(b).localeCompare(getTitleDate(a)));
  const latest = columns.some(({ role }) => role === 'value') ? undefined : datedColumns[0];
  return columns.map((column) =>
    datedColumns.includes(column) ? { ...column, role: column === latest ? 'value' : 'ignored' } : column,
  );
};

const countMainRoles = (columns: Column[]): number =>
  MAIN_ROLES.filter((role) => columns.some((column) => column.role === role)).length;

/** The columns that `line` names, or null when it is no table header. */
export const parseHeader = ({ cells }: PrintedLine): Column[] | null => {
  const titles = cells.map((cell) => ({ ...cell, role: getTitleRole(cell.text) }));
  const isData = (title: Column) =>
    title.text.startsWith(':') || (matchValue(title.text) && !getTitleDate(title));
  if (countMainRoles(titles) < 2 || titles.some(isData)) return null;
  const columns = assignDatedColumns(titles);
  return columns.some(({ role }) => role === 'value') || countMainRoles(columns) > 2 ? columns : null;
};

/** The overlap of two spans, or minus the gap between them. */
const getOverlap = (a: Span, b: Span): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The role of the leftmost title above `cell`, else of the nearest one. */
export const getCellRole = (cell: Span, columns: Column[]): ColumnRole => {
  const covered = columns.find((column) => getOverlap(cell, column) > (column.right - column.left) / 2);
  const [nearest] = [...columns].sort((a, b) => getOverlap(cell, b) - getOverlap(cell, a));
  return (covered ?? nearest)?.role ?? 'unknown';
};

/** Three letters are too few to tell: PCR is a method in English and a test in Spanish. */
const isBareMethod = (text: string): boolean => /^\S{4,}$/.test(text) && METHOD_NOTE.test(text);

const isPlainNumber = (text = ''): boolean => /^[\d.,]+$/.test(text);

/** Labs align intervals on their dash, which can leave "3.5", "-" and "5.1" in separate cells. */
const continuesInterval = (previous: string, text: string, following?: string): boolean => {
  if (!isPlainNumber(previous)) return /^(?:[\d.,]+ ?[-–]|[<>≤≥]=?)$/.test(previous) && isPlainNumber(text);
  return /^[-–] [\d.,]+$/.test(text) || (/^[-–]$/.test(text) && isPlainNumber(following));
};

/** The cells of `line` that can hold part of a result, each with the role of its column. */
export const listTableCells = ({ cells }: PrintedLine, columns: Column[]): TableCell[] => {
  const joined: Cell[] = [];
  cells.forEach((cell, index) => {
    const previous = joined.at(-1);
    if (previous && continuesInterval(previous.text, cell.text, cells[index + 1]?.text)) {
      joined.splice(-1, 1, { ...previous, text: `${previous.text} ${cell.text}`, right: cell.right });
    } else {
      joined.push(cell);
    }
  });
  return joined
    .map((cell) => ({ ...cell, role: getCellRole(cell, columns) }))
    .filter(({ role, text }) => role !== 'ignored' && !EMPTY_MARK.test(text) && !isBareMethod(text));
};

/** Where the second of two tables printed side by side starts, or null for a single table. */
export const findSecondTableStart = (columns: Column[]): number | null => {
  const [first] = columns;
  const repeated = columns.find((column) => column !== first && column.text === first?.text);
  return repeated?.left ?? null;
};
