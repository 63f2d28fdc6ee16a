import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/care/DeleteButton';
import { RecordScreen } from '../../../components/care/RecordScreen';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { deleteAppointment, loadAppointment } from '../../../services/care/appointments';
import { AppointmentHero } from './AppointmentHero';
import { QuestionSection } from './QuestionSection';

type Props = { appointmentId: string };

export const AppointmentDetail = ({ appointmentId }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(loadAppointment, appointmentId);
  const title = t('care.appointments.single');
  const openNotes = () => navigation.navigate('AppointmentNotes', { appointmentId });
  const editNotes = {
    label: t('common.edit'),
    accessibilityLabel: t('care.discussion.edit'),
    onPress: openNotes,
  };

  const editButton = (
    <IconButton
      label={t('care.appointments.edit')}
      icon={Pencil}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
    />
  );

  return (
    <RecordScreen title={title} query={query}>
      {(appointment) => (
        <Screen
          header={<StackHeader title={title} trailing={editButton} />}
          hero={<AppointmentHero appointment={appointment} />}
        >
          <QuestionSection appointment={appointment} />
          <ListCard
            icon={FileText}
            tone="change"
            title={t('care.appointments.export')}
            subtitle={t('care.export.hint')}
            onPress={() => navigation.navigate('Export', { appointmentId })}
          />
          <SectionHeader
            title={t('care.discussion.title')}
            action={appointment.discussed ? editNotes : undefined}
          />
          {appointment.discussed ? (
            <Card>
              <Text>{appointment.discussed}</Text>
            </Card>
          ) : (
            <ListCard
              icon={NotebookPen}
              tone="appointment"
              title={t('care.discussion.add')}
              subtitle={t('care.discussion.empty')}
              onPress={openNotes}
            />
          )}
          <DeleteButton
            area="appointments"
            deleteRecord={(services) => deleteAppointment(services, appointmentId)}
            onDeleted={() => navigation.goBack()}
          />
        </Screen>
      )}
    </RecordScreen>
  );
};
