import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { isCycleShown } from '../../domain/cycle/buildCycleOverview';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadCycleDay } from '../../services/cycle/bleeding';
import type { LocalDate } from '../../types/time';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { FlowPicker } from './FlowPicker';
import { useBleedingLogger } from './useBleedingLogger';
import { useCycleText } from './useCycleText';

type Props = { date: LocalDate; onClose: () => void };

/** Logs, changes or removes the bleeding of one day. A tap on a flow saves it. */
export const BleedingSheet = ({ date, onClose }: Props) => {
  const { t, term, formatter, today } = useCycleText();
  const navigation = useNavigation();
  const profile = useProfile();
  const { data: day } = useServiceQuery(loadCycleDay, date);
  const { logBleeding, followUpSheet } = useBleedingLogger(onClose);

  if (followUpSheet) return followUpSheet;

  const openEditor = () => {
    onClose();
    navigation.navigate('BleedingEditor', { date });
  };
  const dateText = date === today ? t('common.today') : formatter.formatNearDate(date, today);

  return (
    <Sheet title={t('cycle.bleeding.sheetTitle', { term, date: dateText })} onClose={onClose}>
      <FlowPicker
        label={t('cycle.bleeding.flow')}
        value={day?.bleeding ?? null}
        onSelect={(bleeding) => logBleeding([{ date, bleeding }])}
      />
      {day && isCycleShown(profile) && (
        <SwitchRow
          label={t('cycle.bleeding.counts')}
          hint={t('cycle.bleeding.countsHint')}
          value={day.isMenstrual}
          onChange={(isMenstrual) => logBleeding([{ date, bleeding: day.bleeding, isMenstrual }])}
        />
      )}
      <Button
        label={t('cycle.bleeding.otherDays')}
        icon={CalendarRange}
        variant="tonal"
        onPress={openEditor}
      />
      {day && (
        <Button
          label={t('cycle.bleeding.remove')}
          variant="plain"
          tone="bleeding"
          onPress={() => logBleeding([{ date, bleeding: null }])}
        />
      )}
    </Sheet>
  );
};
