import {
  COUNTED_CYCLE_LIMIT,
  DEFAULT_CYCLE_LENGTH_DAYS,
  MIN_COUNTED_CYCLE_COUNT,
} from '../../constants/cycle';
import { getLowerMedian, getMean, getSum } from '../../utils/statistics';

export type CycleLengthEstimate = {
  lengthDays: number;
  minDays: number;
  maxDays: number;
  /** Indexes into the argument of counted cycles that probably hold an unlogged bleeding. */
  suspectedGapIndexes: number[];
};

/** The normal quantile of a central 80% interval. */
const RANGE_Z_SCORE = 1.28;
/** The sample variance is pooled with this prior, because a few cycles say little about their own spread. */
const PRIOR_DEVIATION_DAYS = 2.5;
const PRIOR_WEIGHT = 3;

const GAP_RATIO = 1.75;
const MIN_CYCLE_COUNT_FOR_GAP = 3;

const getMarginDays = (lengths: number[]): number => {
  const count = lengths.length;
  const mean = getMean(lengths);
  const squaredDeviationSum = getSum(lengths.map((length) => (length - mean) ** 2));
  const pooledVariance =
    (squaredDeviationSum + PRIOR_WEIGHT * PRIOR_DEVIATION_DAYS ** 2) / (count - 1 + PRIOR_WEIGHT);
  return Math.round(RANGE_Z_SCORE * Math.sqrt(pooledVariance * (1 + 1 / count)));
};

const listGapIndexes = (lengths: number[]): number[] => {
  if (lengths.length < MIN_CYCLE_COUNT_FOR_GAP) return [];
  const lowerMedian = getLowerMedian(lengths);
  return lengths.flatMap((length, index) => (length >= GAP_RATIO * lowerMedian ? [index] : []));
};

/** `cycleLengths` holds the completed, not excluded cycles, oldest first. */
export const estimateCycleLength = (cycleLengths: number[]): CycleLengthEstimate => {
  const countedLengths = cycleLengths.slice(-COUNTED_CYCLE_LIMIT);
  const indexOffset = cycleLengths.length - countedLengths.length;
  const lengths =
    countedLengths.length >= MIN_COUNTED_CYCLE_COUNT ? countedLengths : [DEFAULT_CYCLE_LENGTH_DAYS];
  const lengthDays = Math.round(getMean(lengths));
  const marginDays = getMarginDays(lengths);
  return {
    lengthDays,
    minDays: Math.max(1, lengthDays - marginDays),
    maxDays: lengthDays + marginDays,
    suspectedGapIndexes: listGapIndexes(lengths).map((index) => index + indexOffset),
  };
};
