import { listRecentAppliedActionIds } from '../../database/appliedActions';
import { readProfile } from '../../database/profile';
import { readDatasetId } from '../../database/reminderSettings';
import { isPremiumActive } from '../../domain/premium/premiumStatus';
import {
  buildSnapshotTimeline,
  type SnapshotInput,
  type TimelineLimit,
} from '../../domain/widgets/buildSnapshotTimeline';
import { createNoticeTimeline } from '../../domain/widgets/notices';
import type { Clock } from '../../types/dependencies/core';
import type { SnapshotTimeline } from '../../types/snapshot';
import type { SqlExecutor } from '../../types/sql';
import type { SnapshotStyle } from '../../types/widget';
import { getBleedingTerm } from '../../utils/getBleedingTerm';
import { addLocalDays } from '../../utils/localDate';
import type { Services } from '../createServices';
import { readCurrentOccurrences } from '../doses/readCurrentOccurrences';
import { getFormatter } from '../preferences';
import { loadPremiumStatus } from '../premium/loadPremiumStatus';
import { readToday } from '../today/loadToday';

export type TimelineOptions = { style: SnapshotStyle; dayCount: number };

const APPLIED_ACTION_ID_COUNT = 50;

const readSnapshotInput = async (
  sql: SqlExecutor,
  clock: Clock,
  dayCount: number,
): Promise<SnapshotInput> => {
  const { context: schedule, ...ringInput } = await readToday(sql, clock);
  const endDate = addLocalDays(schedule.today, dayCount - 1);
  return {
    schedule,
    endDate,
    ringInput,
    datasetId: await readDatasetId(sql),
    appliedActionIds: await listRecentAppliedActionIds(sql, APPLIED_ACTION_ID_COUNT),
    occurrences: await readCurrentOccurrences(sql, schedule, endDate),
  };
};

/** The timeline of the stored data, whatever the Premium status. */
export const loadTimeline = async (
  services: Services,
  { style, dayCount }: TimelineOptions,
  limit?: TimelineLimit,
): Promise<SnapshotTimeline> => {
  const { database, clock, i18n } = services;
  const input = await database.read((sql) => readSnapshotInput(sql, clock, dayCount));
  const context = {
    style,
    t: i18n.t,
    formatter: getFormatter(services),
    bleedingTerm: getBleedingTerm(await database.read(readProfile), i18n.t),
    deviceTimeZone: clock.getTimeZone(),
    now: input.schedule.now,
  };
  return buildSnapshotTimeline(input, context, limit);
};

/** The timeline until the end of Premium, and a notice from then on. */
export const loadPremiumTimeline = async (
  services: Services,
  options: TimelineOptions,
): Promise<SnapshotTimeline> => {
  const status = await loadPremiumStatus(services);
  // A subscription that renews has probably not ended: the app has only not asked the store.
  const reason = status.willRenew ? 'outOfDate' : 'lapsed';
  if (status.premiumUntil === null || !isPremiumActive(status, services.clock.getNow())) {
    return createNoticeTimeline(reason, services.i18n.t);
  }
  return loadTimeline(services, options, { endsAt: status.premiumUntil, reason });
};
