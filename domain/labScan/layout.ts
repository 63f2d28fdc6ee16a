import type { Box, TextPage } from '../../types/scan';
import { getLowerMedian, getMean, getQuantile } from '../../utils/statistics';
import { deskewWords, type Word } from './deskew';

export type Span = { left: number; right: number };

/** Words that stand together, with a gap wider than a space on either side. */
export type Cell = Span & { text: string };

/** The cells that share one baseline across the page, from left to right. */
export type PrintedLine = { cells: Cell[]; centerY: number; height: number; box: Box };

// Distances are multiples of the text height.
const LINE_TOLERANCE = 0.5;
const CELL_GAP = 0.9;
const SPACE_GAP = 0.12;
const WATERMARK_HEIGHT = 2.5;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const TABLE_RULE = /\||_{3,}|\.{4,}|(?:\. ){3,}/g;

export const mergeBoxes = (boxes: Box[]): Box => {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
};

/** Splits at typed table rules and dot leaders. Positions assume equal character widths. */
const splitAtRules = (word: Word): Word[] => {
  const characterWidth = (word.right - word.left) / word.text.length;
  const text = word.text.replace(TABLE_RULE, (rule) => ' '.repeat(rule.length));
  return [...text.matchAll(/\S+(?:\s\S+)*/g)].map((match) => ({
    ...word,
    text: match[0],
    left: word.left + match.index * characterWidth,
    right: word.left + (match.index + match[0].length) * characterWidth,
  }));
};

const isSuperscript = (word: Word, previous: Word): boolean =>
  /^\d{1,2}$/.test(word.text) &&
  !word.followsSpace &&
  word.height < 0.85 * previous.height &&
  word.centerY + word.height / 2 < previous.centerY + 0.3 * previous.height;

const formatContinuation = (word: Word, previous: Word): string => {
  if (isSuperscript(word, previous)) {
    return word.text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  }
  const hasSpace = word.followsSpace || word.left - previous.right > SPACE_GAP * word.height;
  return hasSpace ? ` ${word.text}` : word.text;
};

/** Some PDFs imitate bold type by printing a run twice. */
const isOverprint = (word: Word, previous: Word): boolean =>
  word.text === previous.text && word.left - previous.left < SPACE_GAP * word.height;

const buildLine = (words: Word[]): PrintedLine => {
  const height = getQuantile(
    words.map((word) => word.height),
    0.75,
  );
  const cells: Cell[] = [];
  let previous: Word | undefined;
  for (const word of [...words].sort((a, b) => a.left - b.left)) {
    const cell = cells.at(-1);
    if (previous && isOverprint(word, previous)) continue;
    if (cell && previous && word.left - cell.right < CELL_GAP * height) {
      cell.text += formatContinuation(word, previous);
      cell.right = Math.max(cell.right, word.right);
    } else {
      cells.push({ text: word.text, left: word.left, right: word.right });
    }
    previous = word;
  }
  return {
    cells,
    centerY: getMean(words.map((word) => word.centerY)),
    height,
    box: mergeBoxes(words.map((word) => word.box)),
  };
};

/** Rebuilds the printed lines from positions alone, whatever order the text arrives in. */
export const listPrintedLines = (page: TextPage): PrintedLine[] => {
  const words = deskewWords(page.lines).flatMap(splitAtRules);
  const textHeight = getLowerMedian(words.map(({ height }) => height));
  const bodyWords = words
    .filter(({ height }) => height < WATERMARK_HEIGHT * textHeight)
    .sort((a, b) => a.centerY - b.centerY);

  const groups: { words: Word[]; centerY: number }[] = [];
  for (const word of bodyWords) {
    const group = groups.at(-1);
    if (group && word.centerY - group.centerY < LINE_TOLERANCE * textHeight) {
      group.words.push(word);
      group.centerY += (word.centerY - group.centerY) / group.words.length;
    } else {
      groups.push({ words: [word], centerY: word.centerY });
    }
  }
  return groups.map((group) => buildLine(group.words));
};

/** True when the spans share their left edge, right edge or center within `tolerance`. */
export const areAligned = (a: Span, b: Span, tolerance: number): boolean =>
  [a.left - b.left, a.right - b.right, (a.left + a.right - b.left - b.right) / 2].some(
    (offset) => Math.abs(offset) <= tolerance,
  );
