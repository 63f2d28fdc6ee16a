import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { OptionCard } from '../../../components/OptionCard';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { StackHeader } from '../../../components/StackHeader';
import { getSiteKind } from '../../../domain/sites/siteKind';
import { sortSiteIds, suggestSite } from '../../../domain/sites/suggestSite';
import type { SiteOverview } from '../../../services/sites/loadSites';
import { useIsLargeText } from '../../../theme/useTheme';
import type { SourceSummary } from '../../../types/dose';
import type { BodyView, SiteId } from '../../../types/site';
import { BodyMap } from './BodyMap';
import { EnabledSitesSheet } from './EnabledSitesSheet';
import { SelectedSiteCard } from './SelectedSiteCard';
import { SiteHistory } from './SiteHistory';
import { getSitePosition } from './sitePositions';
import { useLastUseText } from './useLastUseText';

const VIEWS = ['front', 'back', 'list'] as const;

type Props = { summary: SourceSummary; overview: SiteOverview; sourcePicker: ReactNode };

export const SourceSites = ({
  summary,
  overview: { lastUseBySite, upNext, context },
  sourcePicker,
}: Props) => {
  const { t } = useTranslation();
  const getLastUseText = useLastUseText(lastUseBySite);
  const [chosenView, setChosenView] = useState<BodyView | 'list' | null>(useIsLargeText() ? 'list' : null);
  const [chosenSiteId, setChosenSiteId] = useState<SiteId | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  const { source } = summary;
  const kind = getSiteKind(source) ?? 'injection';
  const { tone } = getSourceAppearance(source);
  const siteIds = sortSiteIds(source.enabledSiteIds);
  const suggestedSiteId = suggestSite(siteIds, lastUseBySite);
  const selectedSiteId = chosenSiteId && siteIds.includes(chosenSiteId) ? chosenSiteId : suggestedSiteId;
  const isSuggestion = selectedSiteId === suggestedSiteId;
  const view = chosenView ?? (selectedSiteId ? getSitePosition(selectedSiteId).view : 'front');

  const describeSite = (siteId: SiteId): string =>
    isSuggestion && lastUseBySite[siteId] !== undefined ? t('sites.usedLongestAgo') : getLastUseText(siteId);

  const hero = (
    <>
      {sourcePicker}
      <SegmentedControl
        label={t('sites.view')}
        choices={VIEWS.map((value) => ({ value, label: t(`sites.views.${value}`) }))}
        value={view}
        onChange={setChosenView}
      />
      {view !== 'list' && (
        <BodyMap
          view={view}
          siteIds={siteIds}
          selectedSiteId={selectedSiteId}
          tone={tone}
          getLastUseText={getLastUseText}
          onSelect={setChosenSiteId}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t(`sites.titles.${kind}`)} />} hero={hero}>
      {selectedSiteId ? (
        <>
          <SectionHeader
            title={t(isSuggestion ? 'sites.suggested' : 'sites.selected')}
            action={{
              label: t('common.edit'),
              accessibilityLabel: t('sites.edit'),
              onPress: () => setIsEditing(true),
            }}
          />
          <SelectedSiteCard
            summary={summary}
            upNext={upNext}
            siteId={selectedSiteId}
            subtitle={describeSite(selectedSiteId)}
          />
        </>
      ) : (
        <EmptyState
          icon={MapPin}
          tone={tone}
          title={t('sites.noEnabledSites.title')}
          message={t('sites.noEnabledSites.message')}
        >
          <Button label={t('sites.noEnabledSites.action')} onPress={() => setIsEditing(true)} />
        </EmptyState>
      )}
      {view === 'list' && siteIds.length > 0 && <SectionHeader title={t('sites.allSites')} />}
      {view === 'list' &&
        siteIds.map((siteId) => (
          <OptionCard
            key={siteId}
            title={t(`sites.names.${siteId}`)}
            subtitle={getLastUseText(siteId)}
            isSelected={siteId === selectedSiteId}
            onPress={() => setChosenSiteId(siteId)}
          />
        ))}
      <SiteHistory sourceId={source.id} context={context} />
      {isEditing && <EnabledSitesSheet source={source} kind={kind} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
};
