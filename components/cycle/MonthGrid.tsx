import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { listMonthWeeks, listWeekdays, shiftMonth } from '../../domain/calendar/monthGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import type { LocalDate, LocalMonth } from '../../types/time';
import { Text } from '../Text';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 320;

type Props = {
  month: LocalMonth;
  onMonthChange: (month: LocalMonth) => void;
  renderDay: (date: LocalDate, columnIndex: number) => ReactNode;
};

/** The weekdays and the weeks of a month. A horizontal swipe changes the month. */
export const MonthGrid = ({ month, onMonthChange, renderDay }: Props) => {
  const { firstWeekday, formatWeekday } = useFormatter();
  const offsetX = useSharedValue(0);
  const changeMonth = (monthCount: number) => onMonthChange(shiftMonth(month, monthCount));

  const swipe = Gesture.Pan()
    .withTestId('monthSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) return offsetX.set(withTiming(0));
      const monthCount = translationX < 0 ? 1 : -1;
      // The next month slides in from the opposite side.
      offsetX.set(withSequence(withTiming(monthCount * FADE_DISTANCE, { duration: 0 }), withTiming(0)));
      scheduleOnRN(changeMonth, monthCount);
    });

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {listWeekdays(firstWeekday).map((weekday) => (
            <Text key={weekday} variant="caption" align="center" maxScale={1.3} style={styles.cell}>
              {formatWeekday(weekday, 'shortWeekday')}
            </Text>
          ))}
        </View>
        <Animated.View style={slideStyle}>
          {listMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.row}>
              {week.map((date, columnIndex) => (
                <View key={date ?? columnIndex} style={styles.cell}>
                  {date && renderDay(date, columnIndex)}
                </View>
              ))}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // Seven cells stay 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -10, overflow: 'hidden' },
  weekdays: { paddingBottom: SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
