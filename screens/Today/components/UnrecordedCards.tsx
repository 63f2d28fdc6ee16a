import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { wasDueOnDeviceToday } from '../../../domain/doses/deviceDay';
import { useServices } from '../../../hooks/useServices';
import type { Occurrence } from '../../../types/dose';
import type { ScheduleContext } from '../../../types/schedule';
import type { LocalDate } from '../../../types/time';
import { getSourceName } from '../../../utils/sourceName';

type Props = { occurrences: Occurrence[]; context: ScheduleContext };

/** One card per day with expired doses. It opens that day in the calendar. */
export const UnrecordedCards = ({ occurrences, context }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deviceTimeZone = useServices().clock.getTimeZone();

  const isToday = (date: LocalDate): boolean =>
    date === context.today ||
    occurrences.some((occurrence) => wasDueOnDeviceToday(occurrence, context, deviceTimeZone));

  const listNames = (date: LocalDate): string => {
    const names = occurrences
      .filter(({ dueDate }) => dueDate === date)
      .map(({ source }) => getSourceName(source, t));
    return [...new Set(names)].join(', ');
  };

  return [...new Set(occurrences.map(({ dueDate }) => dueDate))].map((date) => (
    <ListCard
      key={date}
      icon={CircleDashed}
      tone="change"
      title={t(isToday(date) ? 'today.unrecorded.today' : 'today.unrecorded.yesterday')}
      subtitle={listNames(date)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } })}
    >
      <Text variant="secondary">{t('doses.lateHint')}</Text>
    </ListCard>
  ));
};
