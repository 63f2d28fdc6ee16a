import { COUNTED_CYCLE_LIMIT, MAX_DATE, MIN_DATE, REVIEW_TOLERANCE_DAYS } from '../../constants/cycle';
import { listLatestFlowDates } from '../../database/cycleDays';
import { listCycleReviews } from '../../database/cycleReviews';
import { listCycleStartOverrides } from '../../database/cycleStartOverrides';
import { deriveCycles, isCountedCycle } from '../../domain/cycle/deriveCycles';
import type { Cycle } from '../../types/cycle';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';

/** Covers the cycles of an estimate when a bleeding lasts up to six days. */
const INITIAL_FLOW_DATE_LIMIT = 48;

/** Reads backwards from `endDate`, doubling the number of rows until `isSufficient` or the history ends. */
export const listCyclesUntil = async (
  sql: SqlExecutor,
  endDate: LocalDate,
  isSufficient: (cycles: Cycle[]) => boolean,
): Promise<Cycle[]> => {
  for (let limit = INITIAL_FLOW_DATE_LIMIT; ; limit *= 2) {
    const flowDates = await listLatestFlowDates(sql, endDate, limit);
    const firstDate = flowDates.length === limit ? flowDates[0] : undefined;
    const cycles = deriveCycles({
      flowDates,
      overrides: await listCycleStartOverrides(sql, { startDate: firstDate ?? MIN_DATE, endDate }),
      reviews: await listCycleReviews(sql, {
        startDate: firstDate ? addLocalDays(firstDate, -REVIEW_TOLERANCE_DAYS) : MIN_DATE,
        endDate: MAX_DATE,
      }),
      isTruncated: firstDate !== undefined,
    });
    if (firstDate === undefined || isSufficient(cycles)) return cycles;
  }
};

/** The cycle in progress on `today` and at least the earlier cycles that the estimate counts, oldest first. */
export const listRecentCycles = (sql: SqlExecutor, today: LocalDate): Promise<Cycle[]> =>
  listCyclesUntil(sql, today, (cycles) => cycles.filter(isCountedCycle).length >= COUNTED_CYCLE_LIMIT);

/** The cycles that overlap `range`, oldest first, each with its full length. It does not apply the profile. */
export const listCycles = async (sql: SqlExecutor, range: DateRange): Promise<Cycle[]> => {
  const cycles = await listCyclesUntil(sql, MAX_DATE, (latestCycles) =>
    latestCycles.some(({ startDate }) => startDate <= range.startDate),
  );
  return cycles.filter(
    ({ startDate, lengthDays }) =>
      startDate <= range.endDate &&
      (lengthDays === null || addLocalDays(startDate, lengthDays) > range.startDate),
  );
};

/** The start of the cycle that holds `date`, or null before the first start. */
export const readCycleStartDate = async (sql: SqlExecutor, date: LocalDate): Promise<LocalDate | null> =>
  (await listCyclesUntil(sql, date, (cycles) => cycles.length > 0)).at(-1)?.startDate ?? null;
