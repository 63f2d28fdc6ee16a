import { MAX_FLOW_GAP_DAYS, MIN_CYCLE_LENGTH_DAYS, REVIEW_TOLERANCE_DAYS } from '../../constants/cycle';
import type { CompletedCycle, Cycle, CycleReview, CycleStartOverride } from '../../types/cycle';
import type { DateRange, LocalDate } from '../../types/time';
import { countDaysBetween } from '../../utils/localDate';

export type CycleRecords = {
  /** The dates of light, medium and heavy menstrual bleeding, oldest first. */
  flowDates: LocalDate[];
  overrides: CycleStartOverride[];
  reviews: CycleReview[];
  /** Whether earlier flow dates exist than those given. */
  isTruncated: boolean;
};

/** Groups ascending dates into runs in which neighbors are at most `maxGapDays` apart. */
export const groupDateRuns = (dates: LocalDate[], maxGapDays: number): DateRange[] => {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const lastRun = runs.at(-1);
    if (lastRun && countDaysBetween(lastRun.endDate, date) <= maxGapDays) lastRun.endDate = date;
    else runs.push({ startDate: date, endDate: date });
  }
  return runs;
};

const isFullCycleAfter = (previousDate: LocalDate | undefined, date: LocalDate): boolean =>
  previousDate !== undefined && countDaysBetween(previousDate, date) >= MIN_CYCLE_LENGTH_DAYS;

/** The first candidate a full cycle after the one before it does not depend on any earlier record. */
const dropUncertainCandidates = (candidateDates: LocalDate[]): LocalDate[] => {
  const firstIndex = candidateDates.findIndex((date, index) =>
    isFullCycleAfter(candidateDates[index - 1], date),
  );
  return firstIndex === -1 ? [] : candidateDates.slice(firstIndex);
};

const listStartDates = (bleedings: DateRange[], { overrides, isTruncated }: CycleRecords): LocalDate[] => {
  const overrideKinds = new Map(overrides.map(({ date, kind }) => [date, kind]));
  const forcedDates = overrides.filter(({ kind }) => kind === 'forced').map(({ date }) => date);
  const candidateDates = [
    ...new Set([...bleedings.map(({ startDate }) => startDate), ...forcedDates]),
  ].sort();
  const startDates: LocalDate[] = [];
  for (const date of isTruncated ? dropUncertainCandidates(candidateDates) : candidateDates) {
    const overrideKind = overrideKinds.get(date);
    const isDerivedStart = startDates.length === 0 || isFullCycleAfter(startDates.at(-1), date);
    if (overrideKind ? overrideKind === 'forced' : isDerivedStart) startDates.push(date);
  }
  return startDates;
};

/** The start that a review applies to: the nearest one within the tolerance. */
export const findReviewedStartDate = (
  review: CycleReview,
  startDates: LocalDate[],
): LocalDate | undefined => {
  const getDistance = (date: LocalDate) => Math.abs(countDaysBetween(date, review.startDate));
  const nextIndex = startDates.findIndex((date) => date >= review.startDate);
  const neighborDates =
    nextIndex === -1 ? startDates.slice(-1) : startDates.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
  return neighborDates
    .filter((date) => getDistance(date) <= REVIEW_TOLERANCE_DAYS)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
};

const getBleedingLengthDays = (startDate: LocalDate, bleedings: DateRange[]): number => {
  const bleeding = bleedings.find(({ endDate }) => endDate >= startDate);
  if (!bleeding || countDaysBetween(startDate, bleeding.startDate) > MAX_FLOW_GAP_DAYS) return 0;
  return countDaysBetween(startDate, bleeding.endDate) + 1;
};

/** Oldest first. Truncated records yield only the cycles that the missing records cannot change. */
export const deriveCycles = (records: CycleRecords): Cycle[] => {
  const bleedings = groupDateRuns(records.flowDates, MAX_FLOW_GAP_DAYS);
  const startDates = listStartDates(bleedings, records);
  const reviewStatuses = new Map(
    records.reviews.map((review) => [findReviewedStartDate(review, startDates), review.status]),
  );
  return startDates.map((startDate, index) => {
    const nextStartDate = startDates[index + 1];
    const lengthDays = nextStartDate === undefined ? null : countDaysBetween(startDate, nextStartDate);
    return {
      startDate,
      lengthDays,
      bleedingLengthDays: Math.min(getBleedingLengthDays(startDate, bleedings), lengthDays ?? Infinity),
      reviewStatus: reviewStatuses.get(startDate) ?? null,
    };
  });
};

/** Whether a cycle counts towards the estimate: it is completed and not excluded. */
export const isCountedCycle = (cycle: Cycle): cycle is CompletedCycle =>
  cycle.lengthDays !== null && cycle.reviewStatus !== 'excluded';
