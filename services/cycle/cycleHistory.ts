import { REVIEW_TOLERANCE_DAYS } from '../../constants/cycle';
import { deleteCycleReview, insertCycleReviews, listCycleReviews } from '../../database/cycleReviews';
import {
  deleteCycleStartOverride,
  listCycleStartOverrides,
  writeCycleStartOverride,
} from '../../database/cycleStartOverrides';
import { findReviewedStartDate } from '../../domain/cycle/deriveCycles';
import { listCountedCycles } from '../../domain/cycle/estimateBleeding';
import type { Cycle, CycleOverview, CycleReview, CycleReviewStatus } from '../../types/cycle';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { assertLoggableDate } from '../journal/errors';
import { listCycles, listCyclesUntil, listRecentCycles, readCycleStartDate } from './listCycles';
import { readCycleOverview } from './readCycleOverview';

export type CycleHistory = {
  overview: CycleOverview;
  countedCycleCount: number;
  /** Newest first. */
  cycles: Cycle[];
  hasEarlierCycles: boolean;
};

export type RemovedCycleStart = { date: LocalDate; wasForced: boolean };

/** The latest `limit` cycles. */
export const loadCycleHistory = (services: Services, limit: number): Promise<CycleHistory> =>
  services.database.read(async (sql) => {
    const today = getLocalToday(services.clock);
    const cycles = await listCyclesUntil(sql, today, (latestCycles) => latestCycles.length > limit);
    return {
      overview: await readCycleOverview(sql, today),
      countedCycleCount: listCountedCycles(await listRecentCycles(sql, today)).length,
      cycles: cycles.slice(-limit).reverse(),
      hasEarlierCycles: cycles.length > limit,
    };
  });

/** Deletes and returns the reviews that apply to the cycle from `startDate`. */
const takeReviews = async (sql: SqlExecutor, startDate: LocalDate): Promise<CycleReview[]> => {
  const getRange = (radiusDays: number) => ({
    startDate: addLocalDays(startDate, -radiusDays),
    endDate: addLocalDays(startDate, radiusDays),
  });
  const nearbyReviews = await listCycleReviews(sql, getRange(REVIEW_TOLERANCE_DAYS));
  if (nearbyReviews.length === 0) return [];
  const startDates = (await listCycles(sql, getRange(2 * REVIEW_TOLERANCE_DAYS))).map(
    (cycle) => cycle.startDate,
  );
  const reviews = nearbyReviews.filter((review) => findReviewedStartDate(review, startDates) === startDate);
  for (const review of reviews) await deleteCycleReview(sql, review.startDate);
  return reviews;
};

/** A `status` of null counts the cycle again and lets the question about it return. */
export const reviewCycle = (
  services: Services,
  startDate: LocalDate,
  status: CycleReviewStatus | null,
): Promise<void> =>
  services.database.write(async (sql) => {
    await takeReviews(sql, startDate);
    if (status) await insertCycleReviews(sql, [{ startDate, status, importId: null }]);
  });

export const forceCycleStart = (services: Services, date: LocalDate): Promise<void> =>
  services.database.write(async (sql) => {
    assertLoggableDate(date, getLocalToday(services.clock));
    await writeCycleStartOverride(sql, { date, kind: 'forced' });
  });

/** Removes a forced start, and suppresses a start that the bleeding on `date` would give. */
const suppressStart = async (sql: SqlExecutor, date: LocalDate): Promise<void> => {
  await deleteCycleStartOverride(sql, date);
  if ((await readCycleStartDate(sql, date)) === date)
    await writeCycleStartOverride(sql, { date, kind: 'removed' });
};

/** Joins the cycle to the one before it. The bleeding stays recorded. */
export const removeCycleStart = (services: Services, date: LocalDate): Promise<RemovedCycleStart> =>
  services.database.write(async (sql) => {
    const [override] = await listCycleStartOverrides(sql, { startDate: date, endDate: date });
    await suppressStart(sql, date);
    return { date, wasForced: override?.kind === 'forced' };
  });

export const restoreCycleStart = (
  services: Services,
  { date, wasForced }: RemovedCycleStart,
): Promise<void> =>
  services.database.write((sql) =>
    wasForced ? writeCycleStartOverride(sql, { date, kind: 'forced' }) : deleteCycleStartOverride(sql, date),
  );

/** The cycle keeps its review. The bleeding stays as recorded. */
export const moveCycleStart = (services: Services, oldDate: LocalDate, newDate: LocalDate): Promise<void> =>
  services.database.write(async (sql) => {
    assertLoggableDate(newDate, getLocalToday(services.clock));
    if (oldDate === newDate) return;
    const reviews = await takeReviews(sql, oldDate);
    await writeCycleStartOverride(sql, { date: newDate, kind: 'forced' });
    await suppressStart(sql, oldDate);
    await insertCycleReviews(
      sql,
      reviews.map((review) => ({ ...review, startDate: newDate, importId: null })),
    );
  });
