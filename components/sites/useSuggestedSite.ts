import { suggestSite } from '../../domain/sites/suggestSite';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadLastUseBySite } from '../../services/sites/loadSites';
import type { SiteId } from '../../types/site';
import type { Source } from '../../types/source';

/** Null until the last uses are loaded. */
export const useSuggestedSite = ({ enabledSiteIds }: Source): SiteId | null => {
  const { data: lastUseBySite } = useServiceQuery(loadLastUseBySite);
  return lastUseBySite ? suggestSite(enabledSiteIds, lastUseBySite) : null;
};
