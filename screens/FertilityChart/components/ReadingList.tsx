import { useNavigation } from '@react-navigation/native';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { EMPTY_JOURNAL_VALUES } from '../../../constants/journal';
import type { FertilityChartDay } from '../../../domain/cycle/buildFertilityChart';
import { describeJournalValues } from '../../../domain/journal/describeJournalValues';
import type { TemperatureUnit } from '../../../types/preferences';
import { joinParts } from '../../../utils/joinParts';

type Props = { days: FertilityChartDay[]; unit: TemperatureUnit };

/** The chart's values as text, newest first. A day opens its Day detail. */
export const ReadingList = ({ days, unit }: Props) => {
  const { t, formatter, today } = useCycleText();
  const navigation = useNavigation();
  const readings = days
    .map(({ date, dayNumber, temperature, mucus, ovulationTest }) => {
      const basalTemp = temperature === null ? null : { value: temperature, unit };
      const phrases = describeJournalValues(
        { ...EMPTY_JOURNAL_VALUES, basalTemp, mucus, ovulationTest },
        t,
        formatter,
      );
      return { date, dayNumber, text: joinParts(phrases) };
    })
    .filter(({ text }) => text !== '')
    .reverse();

  return (
    <>
      <SectionHeader title={t('cycle.chart.readings')} />
      {readings.length === 0 && <Hint text={t('cycle.chart.noReadings')} />}
      {readings.map(({ date, dayNumber, text }) => (
        <ListCard
          key={date}
          title={t('cycle.chart.readingTitle', { dayNumber, date: formatter.formatNearDate(date, today) })}
          subtitle={text}
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }, { pop: true })}
        />
      ))}
    </>
  );
};
