import {
  COUNTED_CYCLE_LIMIT,
  DEFAULT_BLEEDING_LENGTH_DAYS,
  MIN_COUNTED_CYCLE_COUNT,
} from '../../constants/cycle';
import type { BleedingEstimate, CompletedCycle, Cycle } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays, getEarlierDate, getLaterDate } from '../../utils/localDate';
import { getMean } from '../../utils/statistics';
import { isCountedCycle } from './deriveCycles';
import { estimateCycleLength } from './estimateCycleLength';

const BREAK_DAYS_BEFORE_BLEEDING = 2;

export const listCountedCycles = (cycles: Cycle[]): CompletedCycle[] =>
  cycles.filter(isCountedCycle).slice(-COUNTED_CYCLE_LIMIT);

const getBleedingRange = (date: LocalDate, countedCycles: CompletedCycle[]): DateRange => {
  const lengths = countedCycles.map((cycle) => cycle.bleedingLengthDays).filter((length) => length > 0);
  const lengthDays = lengths.length > 0 ? Math.round(getMean(lengths)) : DEFAULT_BLEEDING_LENGTH_DAYS;
  return { startDate: date, endDate: addLocalDays(date, lengthDays - 1) };
};

export const estimateFromHistory = (
  startDate: LocalDate,
  countedCycles: CompletedCycle[],
): BleedingEstimate => {
  const { lengthDays, minDays, maxDays } = estimateCycleLength(
    countedCycles.map((cycle) => cycle.lengthDays),
  );
  const date = addLocalDays(startDate, lengthDays);
  return {
    basis: countedCycles.length >= MIN_COUNTED_CYCLE_COUNT ? 'history' : 'default',
    date,
    likelyRange: { startDate: addLocalDays(startDate, minDays), endDate: addLocalDays(startDate, maxDays) },
    bleedingRange: getBleedingRange(date, countedCycles),
  };
};

export const estimateFromBreak = (breakRange: DateRange): BleedingEstimate => {
  const date = addLocalDays(breakRange.startDate, BREAK_DAYS_BEFORE_BLEEDING);
  const lastDate = getEarlierDate(addLocalDays(date, DEFAULT_BLEEDING_LENGTH_DAYS - 1), breakRange.endDate);
  return {
    basis: 'break',
    date,
    likelyRange: null,
    bleedingRange: { startDate: date, endDate: getLaterDate(date, lastDate) },
  };
};

/** The latest counted cycle that probably holds an unlogged bleeding and that the user has not kept. */
export const findSuspectedGap = (countedCycles: CompletedCycle[]): CompletedCycle | null => {
  const { suspectedGapIndexes } = estimateCycleLength(countedCycles.map((cycle) => cycle.lengthDays));
  const unansweredCycles = countedCycles.filter(
    (cycle, index) => suspectedGapIndexes.includes(index) && cycle.reviewStatus === null,
  );
  return unansweredCycles.at(-1) ?? null;
};
