import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import type { Occurrence } from '../../../types/dose';
import type { LocalDate } from '../../../types/time';
import { getSourceName } from '../../../utils/sourceName';

type Props = { occurrences: Occurrence[]; today: LocalDate };

/** One card per day with expired doses. It opens that day in the calendar. */
export const UnrecordedCards = ({ occurrences, today }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
      title={t(date === today ? 'today.unrecorded.today' : 'today.unrecorded.yesterday')}
      subtitle={listNames(date)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } })}
    >
      <Text variant="secondary">{t('doses.lateHint')}</Text>
    </ListCard>
  ));
};
