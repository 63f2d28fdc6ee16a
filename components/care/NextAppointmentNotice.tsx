import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { getAppointmentLabel } from '../../domain/care/describe';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadUpcomingAppointments } from '../../services/care/appointments';
import { countDaysBetween, getDatePart, getTimePart } from '../../utils/localDate';
import { NoticePill } from '../NoticePill';

/** Within this many days, a weekday names one date. */
const MAX_DAYS_AHEAD = 6;
const MAX_NOTICE_COUNT = 3;

const getTextKey = (daysAhead: number) => {
  if (daysAhead === 0) return 'care.appointments.noticeToday';
  return daysAhead === 1 ? 'care.appointments.noticeTomorrow' : 'care.appointments.noticeLater';
};

/** A pill for each appointment on the next day that has any, if that day is within the week. */
export const NextAppointmentNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const { data = [] } = useServiceQuery(loadUpcomingAppointments, MAX_NOTICE_COUNT);

  const date = data.map(({ at }) => getDatePart(at)).find((candidate) => candidate >= today);
  if (!date) return null;
  const daysAhead = countDaysBetween(today, date);
  if (daysAhead > MAX_DAYS_AHEAD) return null;

  return data
    .filter(({ at }) => getDatePart(at) === date)
    .map((appointment) => (
      <NoticePill
        key={appointment.id}
        icon={CalendarClock}
        tone="appointment"
        label={t(getTextKey(daysAhead), {
          label: getAppointmentLabel(appointment, t),
          day: formatDate(date, 'weekday'),
          time: formatTime(getTimePart(appointment.at)),
        })}
        onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
      />
    ));
};
