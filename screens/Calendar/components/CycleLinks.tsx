import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartLine from 'lucide-react-native/icons/chart-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { GapQuestionPill } from '../../../components/cycle/GapQuestionPill';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useProfile } from '../../../hooks/useProfile';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadCycleOverview } from '../../../services/cycle/readCycleOverview';
import type { LocalDate } from '../../../types/time';
import { getEarlierDate } from '../../../utils/localDate';

export const CycleLinks = ({ selectedDate }: { selectedDate: LocalDate }) => {
  const { t, term, today } = useCycleText();
  const navigation = useNavigation();
  const { lifeStage } = useProfile();
  const { data: overview } = useServiceQuery(loadCycleOverview);
  return (
    <>
      <SectionHeader title={t('calendar.cycleSection')} />
      <GapQuestionPill gap={overview?.suspectedGap ?? null} />
      <ListCard
        icon={CalendarRange}
        tone="bleeding"
        title={t('cycle.bleeding.log', { term })}
        subtitle={t('calendar.logRangeHint')}
        onPress={() => navigation.navigate('BleedingEditor', { date: getEarlierDate(selectedDate, today) })}
      />
      <ListCard
        icon={RotateCcwClock}
        title={t('cycle.history.title')}
        subtitle={t('cycle.history.subtitle')}
        onPress={() => navigation.navigate('CycleHistory')}
      />
      {lifeStage === 'tryingToConceive' && (
        <ListCard
          icon={ChartLine}
          tone="fertile"
          title={t('cycle.chart.title')}
          subtitle={t('cycle.chart.subtitle')}
          onPress={() => navigation.navigate('FertilityChart')}
        />
      )}
    </>
  );
};
