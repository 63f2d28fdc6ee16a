import { listCycleDays } from '../../database/cycleDays';
import { listOvulationTests } from '../../database/journalEntries';
import { readProfile } from '../../database/profile';
import { listSources } from '../../database/sources';
import {
  buildCycleOverview,
  HIDDEN_CYCLE_OVERVIEW,
  isCycleShown,
} from '../../domain/cycle/buildCycleOverview';
import { listUpcomingBreaks } from '../../domain/cycle/listBreaks';
import type { CycleOverview } from '../../types/cycle';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate } from '../../types/time';
import type { Services } from '../createServices';
import { getLocalToday } from '../getLocalNow';
import { listRecentCycles } from './listCycles';

/** `today` is the date in the device's zone. A caller that has read all `sources` passes them. */
export const readCycleOverview = async (
  sql: SqlExecutor,
  today: LocalDate,
  sources?: Source[],
): Promise<CycleOverview> => {
  const profile = await readProfile(sql);
  if (!isCycleShown(profile)) return HIDDEN_CYCLE_OVERVIEW;
  const cycles = await listRecentCycles(sql, today);
  const currentRange = { startDate: cycles.at(-1)?.startDate ?? today, endDate: today };
  return buildCycleOverview({
    today,
    profile,
    cycles,
    days: await listCycleDays(sql, currentRange),
    tests: await listOvulationTests(sql, currentRange),
    breaks: listUpcomingBreaks(sources ?? (await listSources(sql)), today),
  });
};

export const loadCycleOverview = (services: Services): Promise<CycleOverview> =>
  services.database.read((sql) => readCycleOverview(sql, getLocalToday(services.clock)));
