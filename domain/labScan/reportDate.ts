import type { ReportDate } from '../../types/scan';
import { parseHeader } from './columns';
import { findDates, type DateMatch } from './dates';
import { areAligned, type Cell, type PrintedLine } from './layout';
import { BIRTH_LABEL, DATE_LABELS } from './vocabulary';

type RankedDate = DateMatch & { rank: number };

const UNLABELLED_RANK = DATE_LABELS.length;
const EXCLUDED_RANK = Infinity;
const MAX_LABEL_LENGTH = 32;
const US_ADDRESS_OR_PHONE = /, [A-Z]{2},? \d{5}\b|\(\d{3}\) ?\d{3}-\d{4}/;

const rankLabel = (label: string): number => {
  if (BIRTH_LABEL.test(label) || /^(?:previous|prior|last|vorwert|vorbefund)/i.test(label)) {
    return EXCLUDED_RANK;
  }
  const rank = DATE_LABELS.findIndex((pattern) => pattern.test(label));
  return rank === -1 ? UNLABELLED_RANK : rank;
};

/** The texts that can label a date at the start of `cell`: the cell before it and the one above. */
const listOuterLabels = (cell: Cell, line: PrintedLine, lineAbove?: PrintedLine): string[] => {
  const before = line.cells
    .slice(0, line.cells.indexOf(cell))
    .filter(({ text }) => text !== ':')
    .at(-1);
  const above = lineAbove?.cells.find((other) => areAligned(cell, other, line.height));
  const hasColon = before?.text.endsWith(':') || cell.text.startsWith(':');
  return (hasColon ? [before] : [above, before]).flatMap((label) =>
    label && !/\d/.test(label.text) ? [label.text] : [],
  );
};

const listLineDates = (line: PrintedLine, lineAbove?: PrintedLine): RankedDate[] => {
  const columns = line.cells.length > 2 ? parseHeader(line) : null;
  return line.cells.flatMap((cell, cellIndex) =>
    findDates(cell.text).map((match, index, matches) => {
      if (columns) return { ...match, rank: columns[cellIndex]?.role === 'value' ? 0 : EXCLUDED_RANK };
      const prefix = cell.text.slice(matches[index - 1]?.endIndex ?? 0, match.startIndex);
      const labels = [prefix.slice(-MAX_LABEL_LENGTH), ...listOuterLabels(cell, line, lineAbove)];
      return {
        ...match,
        rank: labels.map(rankLabel).find((rank) => rank !== UNLABELLED_RANK) ?? UNLABELLED_RANK,
      };
    }),
  );
};

const listDates = (lines: PrintedLine[]): RankedDate[] =>
  lines.flatMap((line, index) => listLineDates(line, lines[index - 1]));

/** The collection date, else the date of receipt, else that of the report, else the latest one. */
export const findReportDate = (lines: PrintedLine[]): ReportDate => {
  const dates = listDates(lines);
  const [best] = dates
    .filter(({ rank }) => rank !== EXCLUDED_RANK)
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        (a.rank === UNLABELLED_RANK ? String(b.readings[0]).localeCompare(String(a.readings[0])) : 0),
    );
  const [dayFirst = null, monthFirst = null] = best?.readings ?? [];
  if (monthFirst === null) return { date: dayFirst, alternativeDate: null };

  const provenOrder = dates.find((date) => date.provenOrder !== null)?.provenOrder;
  if (provenOrder) {
    return { date: provenOrder === 'dayFirst' ? dayFirst : monthFirst, alternativeDate: null };
  }
  const isFromUs = lines.some(({ cells }) => cells.some(({ text }) => US_ADDRESS_OR_PHONE.test(text)));
  return isFromUs
    ? { date: monthFirst, alternativeDate: dayFirst }
    : { date: dayFirst, alternativeDate: monthFirst };
};

/** The first reading of the date that is labelled as the day of collection. */
export const findCollectionDate = (lines: PrintedLine[]): string | undefined =>
  listDates(lines).find(({ rank }) => rank === 0)?.readings[0];
