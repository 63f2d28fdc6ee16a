import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BleedingCard } from '../../../components/cycle/BleedingCard';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { EntryCard } from '../../../components/journal/EntryCard';
import { HotFlashCard } from '../../../components/journal/HotFlashCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../theme/tokens';
import type { JournalDay } from '../../../types/journal';
import type { LocalDate } from '../../../types/time';
import { addLocalDays } from '../../../utils/localDate';

export type DaySheet = { kind: 'bleeding' | 'hotFlashes'; date: LocalDate };

type Props = { day: JournalDay; onOpenSheet: (sheet: DaySheet) => void };

export const JournalDaySection = memo(function JournalDaySection({ day, onOpenSheet }: Props) {
  const { t, formatter, today } = useCycleText();
  const { date, cycleDay, entries, hotFlashCount } = day;

  const getTitle = () => {
    if (date === today) return t('common.today');
    if (date === addLocalDays(today, -1)) return t('common.yesterday');
    return formatter.formatNearDate(date, today, 'longWithWeekday');
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={getTitle()} />
      {cycleDay && <BleedingCard day={cycleDay} onPress={() => onOpenSheet({ kind: 'bleeding', date })} />}
      {hotFlashCount > 0 && (
        <HotFlashCard count={hotFlashCount} onPress={() => onOpenSheet({ kind: 'hotFlashes', date })} />
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
