import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { groupDateRuns } from '../../../domain/cycle/deriveCycles';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';
import type { ImportedDay } from '../../../types/imports';
import type { DateRange } from '../../../types/time';
import { groupByKey } from '../../../utils/groupByKey';
import { countDaysBetween, createLocalDate } from '../../../utils/localDate';

const MAX_YEAR_COUNT = 6;
const DAYS_PER_YEAR = 366;
const QUARTER_START_MONTHS = [1, 4, 7, 10];

const getRunPosition = (year: string, { startDate, endDate }: DateRange) =>
  ({
    left: `${(countDaysBetween(`${year}-01-01`, startDate) / DAYS_PER_YEAR) * 100}%`,
    width: `${((countDaysBetween(startDate, endDate) + 1) / DAYS_PER_YEAR) * 100}%`,
  }) as const;

/** One track for each of the latest years, so a gap or a swapped day and month is visible before saving. */
export const BleedingTimeline = ({ days }: { days: ImportedDay[] }) => {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const dates = days.map(({ date }) => date);
  const years = [...groupByKey(dates, (date) => date.slice(0, 4))].slice(-MAX_YEAR_COUNT);
  if (years.length === 0) return null;

  // The counts and the date span are its spoken equivalent.
  return (
    <View aria-hidden>
      <Card style={styles.card}>
        {years.map(([year, yearDates]) => (
          <View key={year} style={styles.row}>
            <Text variant="captionStrong" maxScale={1.2} style={styles.year}>
              {year}
            </Text>
            <View style={styles.track}>
              {groupDateRuns(yearDates, 1).map((run) => (
                <View key={run.startDate} style={[styles.run, getRunPosition(year, run)]} />
              ))}
            </View>
          </View>
        ))}
        <View style={styles.row}>
          <View style={styles.year} />
          {QUARTER_START_MONTHS.map((month) => (
            <Text key={month} variant="caption" maxScale={1.2} style={styles.month}>
              {formatDate(createLocalDate(2000, month, 1), 'shortMonth')}
            </Text>
          ))}
        </View>
      </Card>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  year: { width: 44 },
  month: { flex: 1 },
  track: { flex: 1, height: 20, overflow: 'hidden', borderRadius: 6, backgroundColor: colors.panel },
  run: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    minWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.bleeding,
  },
}));
