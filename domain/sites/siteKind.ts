import type { DoseSlot } from '../../types/dose';
import type { SiteKind } from '../../types/site';
import type { Source } from '../../types/source';

export const getSiteKind = ({ form }: Pick<Source, 'form'>): SiteKind | null =>
  form === 'injection' || form === 'patch' ? form : null;

/** Taking a patch off uses no site. */
export const usesSite = (source: Source, { action }: Pick<DoseSlot, 'action'>): boolean =>
  source.enabledSiteIds.length > 0 && action !== 'remove';
