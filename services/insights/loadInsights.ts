import { listBucketTotals, readFirstInsightDate } from '../../database/insights';
import { listLabResultsInRange } from '../../database/labResults';
import { readProfile } from '../../database/profile';
import { listSources } from '../../database/sources';
import { isCycleShown } from '../../domain/cycle/buildCycleOverview';
import { isCountedCycle } from '../../domain/cycle/deriveCycles';
import { listDoseChanges } from '../../domain/insights/doseChanges';
import { listLabSeries } from '../../domain/insights/labSeries';
import { summarizeCycles } from '../../domain/insights/summarizeCycles';
import { createTrend, getBucketDays } from '../../domain/insights/trends';
import type { CompletedCycle } from '../../types/cycle';
import type { Insights, InsightSpan, Trend } from '../../types/insights';
import type { Profile } from '../../types/profile';
import type { SqlExecutor } from '../../types/sql';
import type { DateRange, LocalDate } from '../../types/time';
import { addLocalMonths, getEarlierDate } from '../../utils/localDate';
import type { Services } from '../createServices';
import { listCycles } from '../cycle/listCycles';
import { getLocalToday } from '../getLocalNow';
import { assertPremiumActive } from '../premium/loadPremiumStatus';
import { readPatterns } from './readPatterns';

/** `all` reaches further back when the records do. */
const MONTH_COUNTS: Record<InsightSpan, number> = { threeMonths: 3, sixMonths: 6, year: 12, all: 3 };

const readRange = async (sql: SqlExecutor, span: InsightSpan, today: LocalDate): Promise<DateRange> => {
  const startDate = addLocalMonths(today, -MONTH_COUNTS[span]);
  const firstDate = span === 'all' ? await readFirstInsightDate(sql) : null;
  return { startDate: getEarlierDate(startDate, firstDate ?? startDate), endDate: today };
};

/** Null when cycles are hidden, or when the life stage expects none and none is recorded. */
const readVisibleCycles = async (
  sql: SqlExecutor,
  profile: Profile,
  range: DateRange,
): Promise<CompletedCycle[] | null> => {
  if (!isCycleShown(profile)) return null;
  const cycles = (await listCycles(sql, range)).filter(isCountedCycle);
  return profile.lifeStage !== 'none' || cycles.length > 1 ? cycles : null;
};

const readTrends = async (sql: SqlExecutor, profile: Profile, range: DateRange): Promise<Trend[]> => {
  const trends: Trend[] = [];
  for (const kind of ['hotFlashes', 'mood', 'pain'] as const) {
    trends.push(createTrend(kind, await listBucketTotals(sql, kind, range, getBucketDays(range)), range));
  }
  return trends.filter(
    ({ kind, dayCount }) => kind !== 'hotFlashes' || dayCount > 0 || profile.lifeStage === 'menopause',
  );
};

export const loadInsights = async (services: Services, span: InsightSpan): Promise<Insights> => {
  await assertPremiumActive(services);
  return services.database.read(async (sql) => {
    const range = await readRange(sql, span, getLocalToday(services.clock));
    const profile = await readProfile(sql);
    const sources = await listSources(sql);
    const cycles = await readVisibleCycles(sql, profile, range);
    return {
      range,
      cycles: cycles && summarizeCycles(cycles),
      patterns: await readPatterns(sql, range, cycles, sources),
      trends: await readTrends(sql, profile, range),
      doseChanges: listDoseChanges(sources, range),
      labs: listLabSeries(await listLabResultsInRange(sql, range)),
    };
  });
};
