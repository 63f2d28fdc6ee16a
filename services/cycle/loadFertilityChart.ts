import { listJournalEntries } from '../../database/journalEntries';
import { buildFertilityChartDays, type FertilityChartDay } from '../../domain/cycle/buildFertilityChart';
import type { FertileWindow } from '../../types/cycle';
import type { TemperatureUnit } from '../../types/preferences';
import { addLocalDays, getLaterDate } from '../../utils/localDate';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { readCycleOverview } from './readCycleOverview';

export type FertilityChart = { days: FertilityChartDay[]; fertileWindow: FertileWindow | null };

/** A cycle that has run for longer shows its latest days only. */
const MAX_CHART_DAY_COUNT = 90;

/** The current cycle up to its estimated end. Null without a current cycle. */
export const loadFertilityChart = (
  services: Services,
  unit: TemperatureUnit,
): Promise<FertilityChart | null> =>
  services.database.read(async (sql) => {
    const today = getLocalToday(services.clock);
    const { currentCycle, estimate, fertileWindow } = await readCycleOverview(sql, today);
    if (!currentCycle) return null;
    const endDate = estimate ? getLaterDate(today, addLocalDays(estimate.date, -1)) : today;
    const range = { startDate: currentCycle.startDate, endDate };
    const records = { entries: await listJournalEntries(sql, range), cycleDays: currentCycle.days };
    const firstIndex = Math.max(0, currentCycle.dayNumber - MAX_CHART_DAY_COUNT);
    return { days: buildFertilityChartDays(range, records, unit).slice(firstIndex), fertileWindow };
  });
