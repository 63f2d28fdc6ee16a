import type { DayWindow } from '../../types/insights';
import { getSum } from '../../utils/statistics';

const WINDOW_LENGTHS = [1, 2, 3, 4, 5, 7, 10, 14];

/** Every window that is tested in a rhythm of `lengthDays`. None covers more than half of it. */
export const listWindows = (lengthDays: number): DayWindow[] =>
  WINDOW_LENGTHS.filter((length) => length <= lengthDays / 2).flatMap((length): DayWindow[] => [
    { anchor: 'end', offset: 0, length },
    ...Array.from({ length: lengthDays - length + 1 }, (_, offset) => ({
      anchor: 'start' as const,
      offset,
      length,
    })),
  ]);

/** Counts the days with a signal in any stretch of one repetition, wrapping around its end. */
export type DayCounter = {
  lengthDays: number;
  total: number;
  countDays: (index: number, length: number) => number;
};

export const createDayCounter = (dates: string[], signalDates: Set<string>): DayCounter => {
  const prefixSums = [0];
  let sum = 0;
  for (const date of [...dates, ...dates]) {
    if (signalDates.has(date)) sum += 1;
    prefixSums.push(sum);
  }
  return {
    lengthDays: dates.length,
    total: sum / 2,
    countDays: (index, length) => (prefixSums[index + length] ?? 0) - (prefixSums[index] ?? 0),
  };
};

export const fitsWindow = ({ lengthDays }: DayCounter, { offset, length }: DayWindow): boolean =>
  offset + length <= lengthDays;

export const countInWindow = (counter: DayCounter, { anchor, offset, length }: DayWindow): number =>
  counter.countDays(anchor === 'start' ? offset : counter.lengthDays - length, length);

/** The probability of each count when the window lands on a random day of the repetition. */
const getShiftDistribution = (counter: DayCounter, length: number): number[] => {
  const probabilities = new Array<number>(length + 1).fill(0);
  for (let index = 0; index < counter.lengthDays; index++) {
    const count = counter.countDays(index, length);
    probabilities[count] = (probabilities[count] ?? 0) + 1 / counter.lengthDays;
  }
  return probabilities;
};

const convolve = (first: number[], second: number[]): number[] => {
  const result = new Array<number>(first.length + second.length - 1).fill(0);
  first.forEach((a, i) => second.forEach((b, j) => (result[i + j] = (result[i + j] ?? 0) + a * b)));
  return result;
};

/**
 * The exact probability of at least as many days in `window` if each repetition's record were rotated
 * by a random number of days. Rotation keeps streaks together, so they are not mistaken for a pattern.
 */
export const getPValue = (counters: DayCounter[], window: DayWindow): number => {
  const observedCount = getSum(counters.map((counter) => countInWindow(counter, window)));
  const distribution = counters
    .map((counter) => getShiftDistribution(counter, window.length))
    .reduce(convolve, [1]);
  return getSum(distribution.slice(observedCount));
};
