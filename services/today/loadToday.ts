import { listHotFlashes } from '../../database/hotFlashes';
import { readProfile } from '../../database/profile';
import { hasPackRing, type RingInput } from '../../domain/ring/listRings';
import { createScheduleContext } from '../../domain/schedule/context';
import type { Clock } from '../../types/dependencies/core';
import type { DoseOverview, Occurrence } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { SqlExecutor } from '../../types/sql';
import type { LocalDate, LocalTime } from '../../types/time';
import type { Services } from '../createServices';
import { readCycleOverview } from '../cycle/readCycleOverview';
import { readDoseOverview } from '../doses/loadDoseOverview';
import { readOccurrencesOfSources } from '../doses/readOccurrences';
import { getLocalToday } from '../getLocalNow';

/** Pass it to `listRings` for the rings. */
export type TodayData = RingInput & { doses: DoseOverview; context: ScheduleContext };

const readPackOccurrences = async (
  sql: SqlExecutor,
  doses: DoseOverview,
  context: ScheduleContext,
): Promise<Occurrence[]> => {
  const occurrences: Occurrence[] = [];
  for (const { pack, source } of doses.summaries.filter(hasPackRing)) {
    if (!pack) continue;
    const range = { startDate: pack.packStartDate, endDate: context.today };
    occurrences.push(...(await readOccurrencesOfSources(sql, [source], range, context)));
  }
  return occurrences;
};

const readHotFlashTimes = async (sql: SqlExecutor, date: LocalDate): Promise<LocalTime[] | null> => {
  if ((await readProfile(sql)).lifeStage !== 'menopause') return null;
  return (await listHotFlashes(sql, { startDate: date, endDate: date })).map(({ time }) => time);
};

export const readToday = async (sql: SqlExecutor, clock: Clock): Promise<TodayData> => {
  const doses = await readDoseOverview(sql, clock);
  const context = createScheduleContext(clock.getNow(), doses.timeZone);
  const sources = doses.summaries.map(({ source }) => source);
  const deviceToday = getLocalToday(clock);
  return {
    doses,
    context,
    packOccurrences: await readPackOccurrences(sql, doses, context),
    cycle: await readCycleOverview(sql, deviceToday, sources),
    hotFlashTimes: await readHotFlashTimes(sql, deviceToday),
  };
};

export const loadToday = (services: Services): Promise<TodayData> =>
  services.database.read((sql) => readToday(sql, services.clock));
