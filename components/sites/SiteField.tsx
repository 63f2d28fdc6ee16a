import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortSiteIds } from '../../domain/sites/suggestSite';
import type { SiteId } from '../../types/site';
import type { Source } from '../../types/source';
import { OptionalChoice } from '../OptionalChoice';
import { useSuggestedSite } from './useSuggestedSite';

type Props = { source: Source; value: SiteId | null; onChange: (siteId: SiteId | null) => void };

/** The site of one dose. A tap on the selected site clears it. */
export const SiteField = ({ source, value, onChange }: Props) => {
  const { t } = useTranslation();
  const suggestedSiteId = useSuggestedSite(source);
  // A recorded site stays a choice after it has been disabled.
  const [initialSiteIds] = useState(value ? [value] : []);

  const choices = sortSiteIds([...source.enabledSiteIds, ...initialSiteIds]).map((siteId) => {
    const site = t(`sites.names.${siteId}`);
    const isSuggested = siteId === suggestedSiteId && initialSiteIds.length === 0;
    return { value: siteId, label: isSuggested ? t('sites.suggestedChoice', { site }) : site };
  });

  return <OptionalChoice label={t('sites.site')} choices={choices} value={value} onChange={onChange} />;
};
