import { MIN_COUNTED_CYCLE_COUNT } from '../../constants/cycle';
import type { CompletedCycle } from '../../types/cycle';
import type { CycleSummary, DaySpread } from '../../types/insights';
import { getMean, getQuantile } from '../../utils/statistics';

/** The middle 80%. With fewer than ten values, that is all of them. */
const getUsualSpread = (dayCounts: number[]): DaySpread => ({
  minDays: getQuantile(dayCounts, 0.1),
  maxDays: getQuantile(dayCounts, 0.9),
});

export const summarizeCycles = (cycles: CompletedCycle[]): CycleSummary => {
  if (cycles.length < MIN_COUNTED_CYCLE_COUNT) {
    return { status: 'insufficient', missingCount: MIN_COUNTED_CYCLE_COUNT - cycles.length };
  }
  const lengths = cycles.map(({ lengthDays }) => lengthDays);
  const bleedingLengths = cycles
    .map(({ bleedingLengthDays }) => bleedingLengthDays)
    .filter((days) => days > 0);
  return {
    status: 'ready',
    cycles,
    meanLengthDays: Math.round(getMean(lengths)),
    usualLength: getUsualSpread(lengths),
    usualBleeding: bleedingLengths.length > 0 ? getUsualSpread(bleedingLengths) : null,
  };
};
