import type { DoseEvent, Occurrence, SourceSummary } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Services } from '../createServices';
import {
  loadDoseHistory,
  loadScheduleContext,
  loadSourceSummaries,
  loadSourceSummary,
} from '../sources/loadSources';

export const HISTORY_PAGE_SIZE = 30;

export type SourceDetail = { summary: SourceSummary; context: ScheduleContext };

export const loadRoutine = async (services: Services) => ({
  summaries: await loadSourceSummaries(services),
  context: await loadScheduleContext(services),
});

/** Null when the source has been deleted. */
export const loadSourceDetail = async (
  services: Services,
  sourceId: string,
): Promise<SourceDetail | null> => {
  const summary = await loadSourceSummary(services, sourceId);
  return summary && { summary, context: await loadScheduleContext(services) };
};

export type HistoryPage = { occurrences: Occurrence[]; hasOlder: boolean; context: ScheduleContext };

/** The newest `limit` records that are older than `before`. */
export const loadHistoryPage = async (
  services: Services,
  sourceId: string,
  { limit, before }: { limit: number; before?: DoseEvent },
): Promise<HistoryPage> => {
  const occurrences = await loadDoseHistory(services, sourceId, { limit: limit + 1, before });
  return {
    occurrences: occurrences.slice(0, limit),
    hasOlder: occurrences.length > limit,
    context: await loadScheduleContext(services),
  };
};
