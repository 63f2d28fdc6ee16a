import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeDateRange } from '../../../domain/cycle/describeEstimate';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import type { Cycle } from '../../../types/cycle';
import type { LocalDate } from '../../../types/time';
import { addLocalDays, countDaysBetween } from '../../../utils/localDate';

type Props = {
  cycle: Cycle;
  /** The number of days that fills the bar. */
  scaleDays: number;
  onPress: () => void;
};

export const getShownLengthDays = (cycle: Cycle, today: LocalDate): number =>
  cycle.lengthDays ?? countDaysBetween(cycle.startDate, today) + 1;

export const CycleRow = ({ cycle, scaleDays, onPress }: Props) => {
  const context = useCycleText();
  const { t, term, formatter, today } = context;
  const styles = useStyles();
  const { startDate, lengthDays, bleedingLengthDays } = cycle;
  const dayCount = getShownLengthDays(cycle, today);
  const isExcluded = cycle.reviewStatus === 'excluded';

  const title =
    lengthDays === null
      ? t('cycle.history.currentDay', { dayNumber: dayCount })
      : t('common.dayCount', { count: lengthDays });
  const dates =
    lengthDays === null
      ? t('cycle.history.current', { date: formatter.formatNearDate(startDate, today) })
      : describeDateRange({ startDate, endDate: addLocalDays(startDate, lengthDays - 1) }, context);
  const bleeding = t('cycle.history.bleedingLength', { term, count: bleedingLengthDays });
  const getWidth = (days: number) => `${Math.min(100, (100 * days) / scaleDays)}%` as const;

  return (
    <Touchable
      label={[title, dates, bleeding, ...(isExcluded ? [t('cycle.history.excluded')] : [])].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="secondary">{dates}</Text>
        </View>
        <View style={isExcluded && styles.faded}>
          <View style={[styles.bar, { width: getWidth(dayCount) }]} />
          <View style={[styles.bar, styles.bleedingBar, { width: getWidth(bleedingLengthDays) }]} />
        </View>
        <View style={styles.titleRow}>
          <Text variant="caption">{bleeding}</Text>
          {isExcluded && <Badge label={t('cycle.history.excluded')} tone="change" />}
        </View>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" size="medium" />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  content: { flex: 1, gap: 6 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  bar: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  bleedingBar: { position: 'absolute', backgroundColor: colors.bleeding },
  faded: { opacity: 0.45 },
}));
