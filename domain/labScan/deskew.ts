import type { Box, TextLine } from '../../types/scan';
import { getLowerMedian, getMean, getSum } from '../../utils/statistics';

/** A fragment in upright coordinates. `box` stays in page coordinates. */
export type Word = {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
  followsSpace: boolean;
  box: Box;
};

const SLOPE_STEP = 0.003;
const SLOPE_STEP_COUNT = 8;

const getCenter = ({ x, y, width, height }: Box) => ({ x: x + width / 2, y: y + height / 2 });

/** The direction in radians in which the lines run. Null when no line has two words. */
const estimateTextAngle = (lines: TextLine[]): number | null => {
  const vectors = lines.flatMap(([first, ...others]) => {
    const last = others.at(-1);
    if (!first || !last) return [];
    const [start, end] = [getCenter(first.box), getCenter(last.box)];
    return [{ x: end.x - start.x, y: end.y - start.y }];
  });
  if (vectors.length === 0) return null;
  return Math.atan2(getSum(vectors.map(({ y }) => y)), getSum(vectors.map(({ x }) => x)));
};

const rotateWords = (lines: TextLine[], angle: number): Word[] => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const determinant = cos * cos - sin * sin;
  return lines.flatMap((line) =>
    line.map(({ text, box }, index) => {
      const center = getCenter(box);
      const centerX = center.x * cos + center.y * sin;
      // The box encloses a rotated rectangle, so solve for that rectangle's own sides.
      const width = (box.width * Math.abs(cos) - box.height * Math.abs(sin)) / determinant;
      const height = (box.height * Math.abs(cos) - box.width * Math.abs(sin)) / determinant;
      return {
        text,
        left: centerX - width / 2,
        right: centerX + width / 2,
        centerY: center.y * cos - center.x * sin,
        height: Math.max(height, 1),
        followsSpace: index > 0,
        box,
      };
    }),
  );
};

/** The sharpness of the horizontal projection profile: highest when words share their lines. */
const scoreAlignment = (positions: number[], binHeight: number): number => {
  const counts = new Map<number, number>();
  for (const position of positions) {
    const bin = Math.round(position / binHeight);
    counts.set(bin, (counts.get(bin) ?? 0) + 1);
  }
  return getSum([...counts].map(([bin, count]) => count * (count + (counts.get(bin + 1) ?? 0))));
};

/** Moves each word vertically by the multiple of `getOffset` that aligns the lines best. */
const shearWords = (words: Word[], getOffset: (word: Word) => number): Word[] => {
  const binHeight = getLowerMedian(words.map(({ height }) => height)) / 4;
  const getPosition = (word: Word, slope: number) => word.centerY - slope * getOffset(word);
  let best = { slope: 0, score: 0 };
  for (let step = 0; step <= SLOPE_STEP_COUNT; step++) {
    for (const slope of [step * SLOPE_STEP, -step * SLOPE_STEP]) {
      const positions = words.map((word) => getPosition(word, slope));
      const score = scoreAlignment(positions, binHeight);
      if (score > best.score) best = { slope, score };
    }
  }
  return words.map((word) => ({ ...word, centerY: getPosition(word, best.slope) }));
};

/** Removes the rotation of a photographed page, and the fanning of its lines in perspective. */
export const deskewWords = (lines: TextLine[]): Word[] => {
  const angle = estimateTextAngle(lines);
  const words = rotateWords(lines, angle ?? 0);
  if (angle === null) return words;

  const meanX = getMean(words.map(({ left }) => left));
  const meanY = getMean(words.map(({ centerY }) => centerY));
  const spreadY = 2 * getMean(words.map(({ centerY }) => Math.abs(centerY - meanY))) || 1;
  const getRotationOffset = (word: Word) => (word.left + word.right) / 2 - meanX;
  const getPerspectiveOffset = (word: Word) => (getRotationOffset(word) * (word.centerY - meanY)) / spreadY;
  return [getRotationOffset, getPerspectiveOffset, getRotationOffset].reduce(shearWords, words);
};
