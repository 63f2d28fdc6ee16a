import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/care/FormFields';
import { FormScreen } from '../../components/care/FormScreen';
import { RecordScreen } from '../../components/care/RecordScreen';
import { discussionSchema } from '../../domain/care/schemas';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadAppointment, saveDiscussion } from '../../services/care/appointments';
import type { Appointment } from '../../types/care';

const NotesForm = ({ appointment: { id, discussed } }: { appointment: Appointment }) => {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(discussionSchema), defaultValues: { discussed } });
  return (
    <FormScreen
      title={t('care.discussion.title')}
      form={form}
      saveValues={(services, values) => saveDiscussion(services, id, values.discussed)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="discussed"
          label={t('care.discussion.field')}
          hint={t('care.discussion.hint')}
          multiline
          numberOfLines={10}
          autoFocus={!discussed}
        />
      </Card>
    </FormScreen>
  );
};

export const AppointmentNotesScreen = ({ route }: ScreenProps<'AppointmentNotes'>) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadAppointment, route.params.appointmentId);
  return (
    <RecordScreen title={t('care.discussion.title')} query={query}>
      {(appointment) => <NotesForm appointment={appointment} />}
    </RecordScreen>
  );
};
