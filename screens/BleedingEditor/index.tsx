import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayCircle, getBleedingFill } from '../../components/cycle/DayCircle';
import { FlowPicker } from '../../components/cycle/FlowPicker';
import { MonthGrid } from '../../components/cycle/MonthGrid';
import { MonthHeader } from '../../components/cycle/MonthHeader';
import { useBleedingLogger } from '../../components/cycle/useBleedingLogger';
import { useCycleText } from '../../components/cycle/useCycleText';
import { FieldError } from '../../components/FieldError';
import { Hint } from '../../components/Hint';
import { LoadError } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Touchable } from '../../components/Touchable';
import { MIN_CYCLE_LENGTH_DAYS } from '../../constants/cycle';
import { applyDayTap, EMPTY_BLEEDING_DRAFT } from '../../domain/cycle/bleedingDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadCycleDays } from '../../services/cycle/bleeding';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { BleedingLevel } from '../../types/cycle';
import type { DateRange, LocalDate, LocalMonth } from '../../types/time';
import { addLocalDays, getEarlierDate, getMonthPart, getMonthRange } from '../../utils/localDate';
import { DraftSummary } from './components/DraftSummary';

/** The month, and the days beside it that a range can reach. */
const getLoadedRange = (month: LocalMonth): DateRange => {
  const { startDate, endDate } = getMonthRange(month);
  return {
    startDate: addLocalDays(startDate, -MIN_CYCLE_LENGTH_DAYS),
    endDate: addLocalDays(endDate, MIN_CYCLE_LENGTH_DAYS),
  };
};

export const BleedingEditorScreen = ({ route, navigation }: ScreenProps<'BleedingEditor'>) => {
  const { t, term, formatter, today } = useCycleText();
  const maximumMonth = getMonthPart(today);
  const [month, setMonth] = useRetainedState(
    'month',
    getMonthPart(getEarlierDate(route.params?.date ?? today, today)),
  );
  const [draft, setDraft] = useRetainedState('draft', EMPTY_BLEEDING_DRAFT);
  const [level, setLevel] = useRetainedState<BleedingLevel>('level', 'medium');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const query = useServiceQuery(loadCycleDays, getLoadedRange(month));
  const releaseGuard = useDiscardGuard(draft.edits.size > 0);
  const { logBleeding, followUpSheet } = useBleedingLogger(() => {
    releaseGuard();
    navigation.goBack();
  });

  const recordedLevels = new Map(query.data?.map(({ date, bleeding }) => [date, bleeding]));
  const changeMonth = (nextMonth: LocalMonth) => nextMonth <= maximumMonth && setMonth(nextMonth);

  const getLevel = (date: LocalDate): BleedingLevel | null => {
    const edit = draft.edits.get(date);
    if (edit) return edit === 'add' ? level : null;
    return recordedLevels.get(date) ?? null;
  };

  const renderDay = (date: LocalDate) => {
    const dayLevel = getLevel(date);
    return (
      <Touchable
        label={formatter.formatDate(date, 'long')}
        role="checkbox"
        aria-checked={dayLevel !== null}
        isDisabled={date > today}
        onPress={() => !query.isStale && setDraft(applyDayTap(draft, new Set(recordedLevels.keys()), date))}
        style={styles.day}
      >
        <DayCircle
          date={date}
          fill={dayLevel ? getBleedingFill(dayLevel) : 'none'}
          isToday={date === today}
          isSelected={date === draft.anchorDate}
        />
      </Touchable>
    );
  };

  const saveDraft = () => {
    if (draft.edits.size === 0) setWasSubmitted(true);
    else logBleeding([...draft.edits.keys()].map((date) => ({ date, bleeding: getLevel(date) })));
  };

  return (
    <Screen
      header={<StackHeader title={t('cycle.bleeding.log', { term })} />}
      hero={
        <>
          <View style={styles.monthHeader}>
            <MonthHeader
              month={month}
              maximumMonth={maximumMonth}
              onMonthChange={changeMonth}
              variant="section"
            />
          </View>
          <MonthGrid month={month} onMonthChange={changeMonth} renderDay={renderDay} />
        </>
      }
      footer={
        <>
          <FieldError
            message={wasSubmitted && draft.edits.size === 0 ? t('cycle.editor.nothingMarked') : undefined}
          />
          <Button label={t('common.save')} onPress={saveDraft} />
        </>
      }
    >
      {query.hasFailed && <LoadError onRetry={query.reload} />}
      <Hint text={t(draft.anchorDate ? 'cycle.editor.lastDayHint' : 'cycle.editor.firstDayHint')} />
      <Card title={t('cycle.editor.flow')}>
        <FlowPicker label={t('cycle.editor.flow')} value={level} onSelect={setLevel} />
      </Card>
      <DraftSummary draft={draft} />
      {followUpSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  monthHeader: { paddingLeft: SPACING.xs, marginRight: -SPACING.sm },
  day: { height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
