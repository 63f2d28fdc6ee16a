import type { BucketTotal, Trend, TrendKind, TrendPoint } from '../../types/insights';
import type { DateRange } from '../../types/time';
import { addLocalDays, countDaysBetween, getLaterDate } from '../../utils/localDate';
import { getSum } from '../../utils/statistics';

const MAX_POINT_COUNT = 27;
const MIN_DAY_COUNT = 7;

/** Whole weeks, so that a weekday habit does not make the line zigzag. */
export const getBucketDays = ({ startDate, endDate }: DateRange): number =>
  7 * Math.ceil((countDaysBetween(startDate, endDate) + 1) / (7 * MAX_POINT_COUNT));

const getBucketRange = (bucketIndex: number, range: DateRange, bucketDays: number): DateRange => {
  const endDate = addLocalDays(range.endDate, -bucketIndex * bucketDays);
  return { startDate: getLaterDate(range.startDate, addLocalDays(endDate, 1 - bucketDays)), endDate };
};

/** From the first hot flash on, a day without one counts as zero. */
const listCountPoints = (totals: BucketTotal[], range: DateRange, bucketDays: number): TrendPoint[] => {
  const [first] = totals;
  if (!first) return [];
  const countedRange = { ...range, startDate: first.firstDate };
  return Array.from({ length: first.bucketIndex + 1 }, (_, index) => {
    const bucketIndex = first.bucketIndex - index;
    const bucketRange = getBucketRange(bucketIndex, countedRange, bucketDays);
    const dayCount = countDaysBetween(bucketRange.startDate, bucketRange.endDate) + 1;
    const total = totals.find((bucket) => bucket.bucketIndex === bucketIndex)?.total ?? 0;
    return { ...bucketRange, value: total / dayCount, dayCount };
  });
};

/** A day without a mood or a pain level is unknown and does not count. */
const listLevelPoints = (totals: BucketTotal[], range: DateRange, bucketDays: number): TrendPoint[] =>
  totals.map(({ bucketIndex, total, dayCount }) => ({
    ...getBucketRange(bucketIndex, range, bucketDays),
    value: total / dayCount,
    dayCount,
  }));

export const createTrend = (kind: TrendKind, totals: BucketTotal[], range: DateRange): Trend => {
  const listPoints = kind === 'hotFlashes' ? listCountPoints : listLevelPoints;
  const points = listPoints(totals, range, getBucketDays(range));
  const dayCount = getSum(points.map((point) => point.dayCount));
  const mean = dayCount === 0 ? 0 : getSum(totals.map(({ total }) => total)) / dayCount;
  return { kind, points, mean, dayCount, missingCount: Math.max(0, MIN_DAY_COUNT - dayCount) };
};
