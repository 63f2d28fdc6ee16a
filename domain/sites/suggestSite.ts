import { SITE_IDS } from '../../constants/sites';
import type { LastUseBySite, SiteId } from '../../types/site';

export const sortSiteIds = (siteIds: readonly SiteId[]): SiteId[] =>
  SITE_IDS.filter((siteId) => siteIds.includes(siteId));

/** Returns an unused site, else the one with the oldest last use. Ties go by list order. */
export const suggestSite = (
  enabledSiteIds: readonly SiteId[],
  lastUseBySite: LastUseBySite,
): SiteId | null => {
  const getLastUse = (siteId: SiteId): number => lastUseBySite[siteId] ?? -Infinity;
  return sortSiteIds(enabledSiteIds).reduce<SiteId | null>(
    (oldest, siteId) => (oldest === null || getLastUse(siteId) < getLastUse(oldest) ? siteId : oldest),
    null,
  );
};
