import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countOpenQuestions, describeDateTime, getAppointmentLabel } from '../../domain/care/describe';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../theme/useTheme';
import type { Appointment } from '../../types/care';
import { getDatePart } from '../../utils/localDate';
import { ListCard } from '../ListCard';
import { DateTile } from './DateTile';

type Props = { appointment: Appointment };

/** Opens the appointment. */
export const AppointmentCard = ({ appointment }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const date = getDatePart(appointment.at);
  const count = countOpenQuestions(appointment);
  const lines = [describeDateTime(appointment.at, today, t, formatter)];
  if (count > 0)
    lines.push(t(date < today ? 'care.questions.leftOpenCount' : 'care.questions.openCount', { count }));
  const title = getAppointmentLabel(appointment, t);

  return (
    <ListCard
      leading={isLargeText ? undefined : <DateTile date={date} />}
      title={title}
      subtitle={lines.join('\n')}
      accessibilityLabel={[title, ...lines].join(', ')}
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
    />
  );
};
