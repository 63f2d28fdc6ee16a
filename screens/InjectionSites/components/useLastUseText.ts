import { useDoseText } from '../../../components/doses/useDoseText';
import type { LastUseBySite, SiteId } from '../../../types/site';
import { countDaysBetween } from '../../../utils/localDate';
import { toLocalDate } from '../../../utils/timeZone';

/** Returns a function that gives "Not used yet", "Today" or "14 days ago" for a site. */
export const useLastUseText = (lastUseBySite: LastUseBySite): ((siteId: SiteId) => string) => {
  const { t, deviceTimeZone, now } = useDoseText();
  return (siteId) => {
    const lastUse = lastUseBySite[siteId];
    if (lastUse === undefined) return t('sites.neverUsed');
    const count = countDaysBetween(toLocalDate(lastUse, deviceTimeZone), toLocalDate(now, deviceTimeZone));
    return count <= 0 ? t('common.today') : t('sites.daysAgo', { count });
  };
};
