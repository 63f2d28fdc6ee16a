import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import type { Occurrence } from '../../../types/dose';
import type { LocalDate } from '../../../types/time';
import { getActionLabel } from '../../../utils/describeOccurrence';
import { joinParts } from '../../../utils/joinParts';

type Props = { occurrences: readonly Occurrence[]; today: LocalDate };

export const DatePreview = ({ occurrences, today }: Props) => {
  const { t } = useTranslation();
  const { formatNearDate, formatTime } = useFormatter();
  if (occurrences.length === 0) return null;

  const describeDate = (date: LocalDate) => {
    if (date === today) return t('common.today');
    const text = formatNearDate(date, today, 'shortWithWeekday');
    return date < today ? t('routine.form.wasDue', { date: text }) : text;
  };

  return (
    <Card title={t('routine.form.preview')}>
      {occurrences.map((occurrence) => (
        <View key={occurrence.id} accessible style={styles.row}>
          <Text color={occurrence.dueDate < today ? 'change' : 'text'}>
            {describeDate(occurrence.dueDate)}
          </Text>
          <Text variant="secondary">
            {joinParts([getActionLabel(occurrence, t), formatTime(occurrence.dueTime)])}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
