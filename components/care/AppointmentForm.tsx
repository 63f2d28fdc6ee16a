import { yupResolver } from '@hookform/resolvers/yup';
import Bell from 'lucide-react-native/icons/bell';
import { useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { APPOINTMENT_EVENING_TIME } from '../../constants/care';
import { appointmentSchema } from '../../domain/care/schemas';
import { useFormatter } from '../../hooks/useFormatter';
import { saveAppointment } from '../../services/care/appointments';
import type { AppointmentInput } from '../../types/care';
import { Card } from '../Card';
import { Hint } from '../Hint';
import { FormDateTimeField, FormTextField } from './FormFields';
import { FormScreen } from './FormScreen';

type Props = {
  title: string;
  defaultValues: DefaultValues<AppointmentInput>;
  appointmentId?: string;
  checkupId?: string;
  onSaved: (appointmentId: string) => void;
};

export const AppointmentForm = ({ title, defaultValues, appointmentId, checkupId, onSaved }: Props) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const form = useForm<AppointmentInput>({ resolver: yupResolver(appointmentSchema), defaultValues });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      saveValues={(services, values) => saveAppointment(services, values, { appointmentId, checkupId })}
      onSaved={onSaved}
    >
      <Card>
        <FormTextField
          control={control}
          name="label"
          label={t('care.appointments.label')}
          hint={t('care.appointments.labelHint')}
        />
        <FormDateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        <FormDateTimeField control={control} name="time" mode="time" label={t('common.time')} />
      </Card>
      <Hint
        icon={Bell}
        text={t('care.appointments.reminderRule', { time: formatTime(APPOINTMENT_EVENING_TIME) })}
      />
    </FormScreen>
  );
};
