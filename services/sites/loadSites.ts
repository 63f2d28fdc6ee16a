import { readLastUseBySite } from '../../database/siteUses';
import { createScheduleContext } from '../../domain/schedule/context';
import { getSiteKind } from '../../domain/sites/siteKind';
import { suggestSite } from '../../domain/sites/suggestSite';
import type { Occurrence, SourceSummary } from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { LastUseBySite, SiteId } from '../../types/site';
import type { Services } from '../createServices';
import { loadDoseOverview } from '../doses/loadDoseOverview';
import { loadDoseHistory, loadSourceSummaries } from '../sources/loadSources';

export type SiteOverview = {
  context: ScheduleContext;
  /** Injections and patches: those in use first, and of these the ones with enabled sites first. */
  summaries: SourceSummary[];
  upNext: Occurrence[];
  lastUseBySite: LastUseBySite;
};

const getSortRank = ({ source, status }: SourceSummary): number =>
  (status === 'active' ? 0 : 2) + (source.enabledSiteIds.length > 0 ? 0 : 1);

const selectSiteSummaries = (summaries: SourceSummary[]): SourceSummary[] =>
  summaries
    .filter(({ source }) => getSiteKind(source) !== null)
    .sort((first, second) => getSortRank(first) - getSortRank(second));

export const loadLastUseBySite = (services: Services): Promise<LastUseBySite> =>
  services.database.read(readLastUseBySite);

export const loadSiteOverview = async (services: Services): Promise<SiteOverview> => {
  const { summaries, upNext, timeZone } = await loadDoseOverview(services);
  return {
    context: createScheduleContext(services.clock.getNow(), timeZone),
    summaries: selectSiteSummaries(summaries),
    upNext,
    lastUseBySite: await loadLastUseBySite(services),
  };
};

/** Without `sourceId`, returns the suggestion for the active source that the site screen opens with. */
export const loadSuggestedSite = async (services: Services, sourceId?: string): Promise<SiteId | null> => {
  const summary = selectSiteSummaries(await loadSourceSummaries(services)).find(({ source, status }) =>
    sourceId ? source.id === sourceId : status === 'active',
  );
  return summary ? suggestSite(summary.source.enabledSiteIds, await loadLastUseBySite(services)) : null;
};

/** The completed doses among the latest `limit` records, newest first. */
export const loadSiteHistory = async (
  services: Services,
  sourceId: string,
  limit: number,
): Promise<{ occurrences: Occurrence[]; hasMore: boolean }> => {
  const records = await loadDoseHistory(services, sourceId, { limit: limit + 1 });
  return {
    occurrences: records
      .slice(0, limit)
      .filter(({ status, action }) => status === 'done' && action !== 'remove'),
    hasMore: records.length > limit,
  };
};
