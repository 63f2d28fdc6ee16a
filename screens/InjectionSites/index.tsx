import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadSiteOverview } from '../../services/sites/loadSites';
import { getSourceName } from '../../utils/sourceName';
import { SourceSites } from './components/SourceSites';

export const InjectionSitesScreen = ({ navigation, route }: ScreenProps<'InjectionSites'>) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadSiteOverview);
  const [sourceId, setSourceId] = useState(route.params?.sourceId);
  const summaries = query.data?.summaries ?? [];
  const summary = summaries.find(({ source }) => source.id === sourceId) ?? summaries[0];

  if (!query.data || query.hasFailed || !summary) {
    return (
      <Screen header={<StackHeader title={t('sites.titles.injection')} />}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MapPin}
              tone="therapy"
              title={t('sites.noSources.title')}
              message={t('sites.noSources.message')}
            >
              <Button
                icon={Plus}
                label={t('sites.noSources.action')}
                onPress={() => navigation.navigate('SourceForm')}
              />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }

  const sourcePicker = summaries.length > 1 && (
    <ChipGroup>
      {summaries.map(({ source }) => (
        <Chip
          key={source.id}
          label={getSourceName(source, t)}
          isSelected={source.id === summary.source.id}
          onPress={() => setSourceId(source.id)}
        />
      ))}
    </ChipGroup>
  );
  return (
    <SourceSites
      key={summary.source.id}
      summary={summary}
      overview={query.data}
      sourcePicker={sourcePicker}
    />
  );
};
