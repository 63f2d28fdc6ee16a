import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadCareOverview } from '../../services/care/loadCareOverview';
import { CareTiles } from './components/CareTiles';
import { NextVisitCard } from './components/NextVisitCard';

export const CareScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(loadCareOverview);

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Care')} />}
      hero={query.data && <NextVisitCard overview={query.data} />}
    >
      <QueryView query={query}>
        {(overview) => (
          <>
            <CareTiles overview={overview} />
            <ListCard
              icon={FileText}
              tone="change"
              title={t('care.export.title')}
              subtitle={t('care.export.hint')}
              onPress={() => navigation.navigate('Export')}
            />
            <ListCard
              icon={ChartLine}
              title={t('care.overview.insights')}
              subtitle={t('care.overview.insightsHint')}
              onPress={() => navigation.navigate('Insights')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
