import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { describeDoseGap } from '../../../domain/care/describe';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import type { LabReportDetail } from '../../../types/care';
import { joinParts } from '../../../utils/joinParts';

type Props = { report: LabReportDetail };

export const LabReportCard = ({ report: { id, date, drawTime, results, doseGaps } }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatter();

  return (
    <ListCard
      icon={FlaskConical}
      tone="fertile"
      title={formatDate(date)}
      subtitle={joinParts([
        t('care.labs.resultCount', { count: results.length }),
        drawTime && t('care.labs.drawnAt', { time: formatTime(drawTime) }),
      ])}
      onPress={() => navigation.navigate('LabForm', { reportId: id })}
    >
      {doseGaps.map((gap) => (
        <Hint key={gap.source.id} icon={Timer} text={describeDoseGap(gap, t)} />
      ))}
      {results.map((result) => (
        <View key={result.id} accessible style={styles.result}>
          <View style={styles.test}>
            <Text>{result.test}</Text>
            {result.range !== '' && (
              <Text variant="secondary">{t('care.labs.rangeValue', { range: result.range })}</Text>
            )}
          </View>
          <Text variant="cardTitle">
            {result.value}
            {result.unit !== '' && <Text variant="secondary">{` ${result.unit}`}</Text>}
          </Text>
        </View>
      ))}
    </ListCard>
  );
};

const useStyles = createStyleHook((colors) => ({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  test: { flexShrink: 1 },
}));
