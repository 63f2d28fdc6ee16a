import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { useCycleText } from '../../../components/cycle/useCycleText';
import { ListCard } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { useProfile } from '../../../hooks/useProfile';
import { createStyleHook } from '../../../theme/useTheme';
import type { LocalDate } from '../../../types/time';

type Props = {
  date: LocalDate;
  onAddBleeding: () => void;
  onAddHotFlash: () => void;
  onClose: () => void;
};

/** A future day takes an appointment only. */
export const AddToDaySheet = ({ date, onAddBleeding, onAddHotFlash, onClose }: Props) => {
  const { t, term, formatter, today } = useCycleText();
  const styles = useStyles();
  const navigation = useNavigation();
  const { lifeStage } = useProfile();

  const openScreen = (name: 'JournalEditor' | 'Appointment') => {
    onClose();
    navigation.navigate(name, { date });
  };

  return (
    <Sheet title={formatter.formatDate(date, 'longWithWeekday')} onClose={onClose}>
      {date <= today && (
        <>
          <ListCard
            icon={NotebookPen}
            title={t('calendar.day.addEntry')}
            onPress={() => openScreen('JournalEditor')}
            style={styles.choice}
          />
          <ListCard
            icon={Droplet}
            tone="bleeding"
            title={term}
            onPress={onAddBleeding}
            style={styles.choice}
          />
          {lifeStage === 'menopause' && (
            <ListCard
              icon={ThermometerSun}
              tone="change"
              title={t('journal.hotFlashes.single')}
              onPress={onAddHotFlash}
              style={styles.choice}
            />
          )}
        </>
      )}
      <ListCard
        icon={CalendarClock}
        tone="appointment"
        title={t('calendar.day.addAppointment')}
        onPress={() => openScreen('Appointment')}
        style={styles.choice}
      />
    </Sheet>
  );
};

const useStyles = createStyleHook((colors) => ({
  choice: { borderWidth: 1, borderColor: colors.choiceOutline },
}));
