import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppointmentCard } from '../../../components/care/AppointmentCard';
import { BleedingCard } from '../../../components/cycle/BleedingCard';
import { BleedingSheet } from '../../../components/cycle/BleedingSheet';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { DoseCard } from '../../../components/doses/DoseCard';
import { EntryCard } from '../../../components/journal/EntryCard';
import { HotFlashCard } from '../../../components/journal/HotFlashCard';
import { HotFlashSheet } from '../../../components/journal/HotFlashSheet';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { describeDayStatus } from '../../../domain/calendar/describeCalendarDay';
import type { DayRecords } from '../../../services/calendar/loadDay';
import { SPACING } from '../../../theme/tokens';
import { joinParts } from '../../../utils/joinParts';
import { AddToDaySheet } from './AddToDaySheet';

export const DayDetail = ({ records }: { records: DayRecords }) => {
  const { date, calendarDay, cycleDayNumber, occurrences, appointments, cycleDay, entries, hotFlashes } =
    records;
  const context = useCycleText();
  const { t, formatter, today } = context;
  const [openSheet, setOpenSheet] = useState<'add' | 'bleeding' | 'hotFlashes' | null>(null);

  const closeSheet = () => setOpenSheet(null);
  const statusText = joinParts([
    cycleDayNumber !== null && t('cycle.dayNumber', { dayNumber: cycleDayNumber }),
    ...(calendarDay ? describeDayStatus(calendarDay, context) : []),
  ]);
  const isEmpty =
    !cycleDay && [occurrences, appointments, entries, hotFlashes].every((list) => list.length === 0);

  return (
    <>
      <SectionHeader
        title={formatter.formatDate(date, 'longWithWeekday')}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('calendar.day.addLabel'),
          onPress: () => setOpenSheet('add'),
        }}
      />
      {statusText !== '' && (
        <Text variant="secondary" style={styles.status}>
          {statusText}
        </Text>
      )}
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
      {occurrences.map((occurrence) => (
        <DoseCard key={occurrence.id} occurrence={occurrence} context={records.context} />
      ))}
      {cycleDay && <BleedingCard day={cycleDay} onPress={() => setOpenSheet('bleeding')} />}
      {hotFlashes.length > 0 && (
        <HotFlashCard
          count={hotFlashes.length}
          subtitle={hotFlashes.map(({ time }) => formatter.formatTime(time)).join(', ')}
          onPress={() => setOpenSheet('hotFlashes')}
        />
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {isEmpty && (
        <ListCard
          icon={Plus}
          title={t(date > today ? 'calendar.day.emptyFutureTitle' : 'calendar.day.emptyPastTitle')}
          subtitle={t(date > today ? 'calendar.day.emptyFutureMessage' : 'calendar.day.emptyPastMessage')}
          onPress={() => setOpenSheet('add')}
        />
      )}
      {openSheet === 'add' && (
        <AddToDaySheet
          date={date}
          onAddBleeding={() => setOpenSheet('bleeding')}
          onAddHotFlash={() => setOpenSheet('hotFlashes')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'bleeding' && <BleedingSheet date={date} onClose={closeSheet} />}
      {openSheet === 'hotFlashes' && <HotFlashSheet date={date} onClose={closeSheet} />}
    </>
  );
};

const styles = StyleSheet.create({ status: { marginTop: -6, paddingHorizontal: SPACING.xs } });
