import { useTranslation } from 'react-i18next';
import { AppointmentForm } from '../../components/care/AppointmentForm';
import { RecordScreen } from '../../components/care/RecordScreen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadAppointment } from '../../services/care/appointments';
import { getDatePart, getTimePart } from '../../utils/localDate';

export const AppointmentEditorScreen = ({ navigation, route }: ScreenProps<'AppointmentEditor'>) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadAppointment, route.params.appointmentId);
  const title = t('care.appointments.edit');
  return (
    <RecordScreen title={title} query={query}>
      {({ id, label, at }) => (
        <AppointmentForm
          title={title}
          appointmentId={id}
          defaultValues={{ label, date: getDatePart(at), time: getTimePart(at) }}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordScreen>
  );
};
