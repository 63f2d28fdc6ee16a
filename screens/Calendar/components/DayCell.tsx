import { View } from 'react-native';
import {
  DAY_CIRCLE_SIZE,
  DayCircle,
  getBleedingFill,
  type DayFill,
} from '../../../components/cycle/DayCircle';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { Touchable } from '../../../components/Touchable';
import { describeCalendarDay } from '../../../domain/calendar/describeCalendarDay';
import { createStyleHook } from '../../../theme/useTheme';
import type { CalendarDay } from '../../../types/calendar';
import type { LocalDate } from '../../../types/time';
import { MarkerShape } from './MarkerShape';

export const getDayFill = (day: CalendarDay | undefined): DayFill => {
  if (day?.bleeding) return getBleedingFill(day.bleeding);
  if (day?.isEstimatedBleeding) return 'estimated';
  return day?.fertility ?? 'none';
};

type Props = {
  date: LocalDate;
  /** Undefined while the month loads. */
  day: CalendarDay | undefined;
  isSelected: boolean;
  /** Whether the break band continues into the neighboring cell of the same row. */
  joinsPrevious: boolean;
  joinsNext: boolean;
  onPress: () => void;
};

export const DayCell = ({ date, day, isSelected, joinsPrevious, joinsNext, onPress }: Props) => {
  const context = useCycleText();
  const styles = useStyles();
  return (
    <Touchable
      label={describeCalendarDay(date, day, context)}
      // Both phones speak a selected button. ARIA does not allow aria-selected on that role.
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.cell}
    >
      {day?.isBreak && (
        <View style={[styles.band, !joinsPrevious && styles.bandStart, !joinsNext && styles.bandEnd]} />
      )}
      <DayCircle
        date={date}
        fill={getDayFill(day)}
        isToday={date === context.today}
        isSelected={isSelected}
      />
      <View style={styles.markers}>
        {day?.markers.map(({ kind, status }) => (
          <MarkerShape key={kind} kind={kind} isFilled={status === 'done'} />
        ))}
      </View>
    </Touchable>
  );
};

const BAND_RADIUS = DAY_CIRCLE_SIZE / 2;

const useStyles = createStyleHook((colors) => ({
  cell: { alignItems: 'center' },
  // The overlap hides the seam between cells of fractional width.
  band: {
    position: 'absolute',
    left: -0.5,
    right: 0,
    height: DAY_CIRCLE_SIZE,
    backgroundColor: colors.divider,
  },
  bandStart: { left: 2, borderTopLeftRadius: BAND_RADIUS, borderBottomLeftRadius: BAND_RADIUS },
  bandEnd: { right: 2, borderTopRightRadius: BAND_RADIUS, borderBottomRightRadius: BAND_RADIUS },
  // Markers lie closer to their own day than to the day below.
  markers: { height: 12, marginBottom: 5, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
