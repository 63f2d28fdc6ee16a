import { useTranslation } from 'react-i18next';
import { SITE_IDS_BY_KIND } from '../../constants/sites';
import { sortSiteIds } from '../../domain/sites/suggestSite';
import type { SiteId, SiteKind } from '../../types/site';
import { Chip, ChipGroup } from '../Chip';

type Props = { kind: SiteKind; selectedSiteIds: SiteId[]; onChange: (siteIds: SiteId[]) => void };

/** Selects the sites among which a source rotates. */
export const SiteChips = ({ kind, selectedSiteIds, onChange }: Props) => {
  const { t } = useTranslation();

  const toggleSite = (siteId: SiteId) =>
    onChange(
      selectedSiteIds.includes(siteId)
        ? selectedSiteIds.filter((selectedId) => selectedId !== siteId)
        : sortSiteIds([...selectedSiteIds, siteId]),
    );

  return (
    <ChipGroup>
      {SITE_IDS_BY_KIND[kind].map((siteId) => (
        <Chip
          key={siteId}
          role="checkbox"
          label={t(`sites.names.${siteId}`)}
          isSelected={selectedSiteIds.includes(siteId)}
          onPress={() => toggleSite(siteId)}
        />
      ))}
    </ChipGroup>
  );
};
