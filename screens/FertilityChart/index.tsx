import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCycleText } from '../../components/cycle/useCycleText';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { describeDateRange } from '../../domain/cycle/describeEstimate';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadFertilityChart } from '../../services/cycle/loadFertilityChart';
import { FertilityChartCard } from './components/FertilityChartCard';
import { ReadingList } from './components/ReadingList';

export const FertilityChartScreen = ({ navigation }: ScreenProps<'FertilityChart'>) => {
  const context = useCycleText();
  const { t, term, formatter, today } = context;
  const unit = formatter.temperatureUnit;
  const query = useServiceQuery(loadFertilityChart, unit);
  const fertileWindow = query.data?.fertileWindow;

  return (
    <Screen
      header={<StackHeader title={t('cycle.chart.title')} />}
      footer={
        query.data && (
          <Button
            label={t('journal.quickLog.addReading')}
            icon={Plus}
            onPress={() => navigation.navigate('JournalEditor')}
          />
        )
      }
    >
      {fertileWindow && (
        <Banner
          icon={Sprout}
          tone="fertile"
          title={t('cycle.fertile.window', { range: describeDateRange(fertileWindow, context) })}
          message={[
            t(fertileWindow.isFromTest ? 'cycle.fertile.ovulationFromTest' : 'cycle.fertile.ovulation', {
              date: formatter.formatNearDate(fertileWindow.ovulationDate, today),
            }),
            t('cycle.fertile.disclaimer'),
          ].join('\n')}
        />
      )}
      <QueryView query={query}>
        {(chart) =>
          chart ? (
            <>
              <FertilityChartCard chart={chart} unit={unit} />
              <ReadingList days={chart.days} unit={unit} />
            </>
          ) : (
            <EmptyState
              icon={ChartLine}
              tone="fertile"
              title={t('cycle.chart.emptyTitle')}
              message={t('cycle.chart.emptyMessage')}
            >
              <Button
                label={t('cycle.bleeding.log', { term })}
                onPress={() => navigation.navigate('BleedingEditor')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
};
