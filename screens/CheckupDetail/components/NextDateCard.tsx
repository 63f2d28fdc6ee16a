import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ReminderProblemBanner } from '../../../components/care/ReminderProblemBanner';
import { ListCard } from '../../../components/ListCard';
import { describeCheckupDue, getCheckupDue } from '../../../domain/care/checkupDue';
import { getCheckupName } from '../../../domain/care/describe';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Checkup } from '../../../types/care';

type Props = { checkup: Checkup };

export const NextDateCard = ({ checkup }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { id: checkupId, nextDate, appointment } = checkup;
  const title = describeCheckupDue(getCheckupDue(checkup, today), today, t, formatter);

  if (appointment) {
    return (
      <ListCard
        icon={CalendarClock}
        tone="appointment"
        title={title}
        subtitle={t('care.checkups.openAppointment')}
        onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
      />
    );
  }

  const futureDate = nextDate && nextDate >= today ? nextDate : undefined;
  const addAppointment = () =>
    navigation.navigate('Appointment', { checkupId, date: futureDate, label: getCheckupName(checkup, t) });

  return (
    <>
      <ListCard
        icon={CalendarClock}
        tone="appointment"
        title={title}
        subtitle={t(nextDate ? 'care.checkups.changeNextDate' : 'care.checkups.setNextDate')}
        onPress={() => navigation.navigate('CheckupForm', { checkupId })}
      >
        {nextDate && (
          <Button
            label={t('care.checkups.book')}
            icon={CalendarPlus}
            variant="tonal"
            tone="appointment"
            onPress={addAppointment}
          />
        )}
      </ListCard>
      {futureDate && <ReminderProblemBanner />}
    </>
  );
};
