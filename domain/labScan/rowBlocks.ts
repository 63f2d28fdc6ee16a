import type { PrintedLine } from './layout';
import type { RowCandidate } from './parseRow';
import type { TableLine } from './tables';
import { TRAILING_CONNECTIVE } from './vocabulary';

/** A result with the lines around it that hold no result, nearest first. */
export type RowBlock = { row: RowCandidate; line: PrintedLine; above: PrintedLine[]; below: PrintedLine[] };

export type WrappedPart = { text: string; line: PrintedLine };

// Distances are multiples of the text height.
const MAX_WRAP_DISTANCE = 1.9;
const GAP_TOLERANCE = 0.2;

const countMatches = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

export const isUnfinished = (text: string): boolean =>
  /[,/&-]$/.test(text) ||
  TRAILING_CONNECTIVE.test(text) ||
  countMatches(text, /\(/g) > countMatches(text, /\)/g);

export const getDistance = (a: PrintedLine, b: PrintedLine): number => Math.abs(a.centerY - b.centerY);

/** How many of the `between` lines belong to the upper row: those before the last of the widest gaps. */
const countUpperLines = (upper: PrintedLine, between: PrintedLine[], lower: TableLine): number => {
  const lines = [upper, ...between];
  const gaps = lines.map((line, index) => getDistance(line, between[index] ?? lower));
  const widestGap = Math.max(...gaps) - GAP_TOLERANCE * upper.height;
  const count = gaps.reduce((last, gap, index) => (gap >= widestGap ? index : last), 0);
  const startsLowerName = lower.row?.test === '' || isUnfinished(between.at(-1)?.cells[0]?.text ?? '');
  return startsLowerName ? Math.max(0, Math.min(count, between.length - 1)) : count;
};

/** Works for cells that are aligned at their top, middle or bottom. */
export const listRowBlocks = (lines: TableLine[], header: PrintedLine | null): RowBlock[] => {
  const blocks: RowBlock[] = [];
  let between: PrintedLine[] = [];
  for (const line of lines) {
    if (!line.row) {
      between.push(line);
      continue;
    }
    const previous = blocks.at(-1);
    const upper = previous?.line ?? header;
    const upperCount = upper ? countUpperLines(upper, between, line) : 0;
    previous?.below.push(...between.slice(0, upperCount));
    blocks.push({ row: line.row, line, above: between.slice(upperCount).reverse(), below: [] });
    between = [];
  }
  blocks.at(-1)?.below.push(...between);
  return blocks;
};

/** Walks up and down from the row for as long as `readText` finds a continuation on a close line. */
export const collectParts = (
  text: string,
  { line: rowLine, above, below }: RowBlock,
  readText: (line: PrintedLine, neighbor: WrappedPart) => string | undefined,
): WrappedPart[] => {
  const start = { text, line: rowLine };
  const walkLines = (lines: PrintedLine[]): WrappedPart[] => {
    const parts: WrappedPart[] = [];
    for (const line of lines) {
      const neighbor = parts.at(-1) ?? start;
      const isClose = getDistance(line, neighbor.line) < MAX_WRAP_DISTANCE * rowLine.height;
      const continuation = isClose ? readText(line, neighbor) : undefined;
      if (continuation === undefined) break;
      parts.push({ text: continuation, line });
    }
    return parts;
  };
  return [...walkLines(above).reverse(), start, ...walkLines(below)];
};
