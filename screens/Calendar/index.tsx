import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { MonthHeader } from '../../components/cycle/MonthHeader';
import { LoadError, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { TabRoutes } from '../../navigation/routes/tabs';
import { loadDay } from '../../services/calendar/loadDay';
import { loadMonth } from '../../services/calendar/loadMonth';
import { SPACING } from '../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../theme/useTheme';
import type { LocalDate, LocalMonth } from '../../types/time';
import { getMonthPart, getMonthRange } from '../../utils/localDate';
import { CycleLinks } from './components/CycleLinks';
import { DayDetail } from './components/DayDetail';
import { MonthView } from './components/MonthView';

/** The route parameter is the selected day. Without one, the selection follows today. */
export const CalendarScreen = ({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Calendar'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const { cycleFeatures } = useProfile();
  const selectedDate = route.params?.date ?? today;
  const month = getMonthPart(selectedDate);
  const monthQuery = useServiceQuery(loadMonth, month);
  const dayQuery = useServiceQuery(loadDay, selectedDate);

  const selectDate = (date: LocalDate) => navigation.setParams({ date: date === today ? undefined : date });
  const selectMonth = (nextMonth: LocalMonth) =>
    selectDate(nextMonth === getMonthPart(today) ? today : getMonthRange(nextMonth).startDate);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <MonthHeader
            month={month}
            onMonthChange={selectMonth}
            variant={isLargeText ? 'section' : 'screenTitle'}
          />
        </View>
      }
      hero={
        <MonthView
          selectedDate={selectedDate}
          days={monthQuery.isStale ? [] : (monthQuery.data ?? [])}
          onSelectDate={selectDate}
          onMonthChange={selectMonth}
        />
      }
      floatingButton={
        selectedDate !== today && (
          <Button
            label={t('common.today')}
            accessibilityLabel={t('calendar.goToToday')}
            icon={CalendarDays}
            isCompact
            onPress={() => selectDate(today)}
            style={styles.todayButton}
          />
        )
      }
    >
      {monthQuery.hasFailed && !dayQuery.hasFailed && <LoadError onRetry={monthQuery.reload} />}
      <QueryView
        query={{
          ...dayQuery,
          reload: () => {
            monthQuery.reload();
            dayQuery.reload();
          },
        }}
      >
        {(records) => (
          <>
            <DayDetail records={records} />
            {cycleFeatures && <CycleLinks selectedDate={selectedDate} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const useStyles = createStyleHook((colors) => ({
  header: { minHeight: 64, justifyContent: 'center', paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  todayButton: { boxShadow: `0 4px 12px ${colors.backdrop}40` },
}));
