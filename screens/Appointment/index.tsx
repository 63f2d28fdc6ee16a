import { useTranslation } from 'react-i18next';
import { AppointmentForm } from '../../components/care/AppointmentForm';
import type { ScreenProps } from '../../navigation/routes';
import { AppointmentDetail } from './components/AppointmentDetail';

export const AppointmentScreen = ({ navigation, route }: ScreenProps<'Appointment'>) => {
  const { t } = useTranslation();
  const { appointmentId, checkupId, date = '', label = '' } = route.params ?? {};
  if (appointmentId) return <AppointmentDetail appointmentId={appointmentId} />;
  return (
    <AppointmentForm
      title={t('care.appointments.addTitle')}
      defaultValues={{ label, date, time: '' }}
      checkupId={checkupId}
      onSaved={(savedId) => navigation.setParams({ appointmentId: savedId })}
    />
  );
};
