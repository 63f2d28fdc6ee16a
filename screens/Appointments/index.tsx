import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AppointmentCard } from '../../components/care/AppointmentCard';
import { PagedList, usePagination } from '../../components/care/PagedList';
import { QuestionList } from '../../components/care/QuestionList';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Hint } from '../../components/Hint';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadAppointmentList } from '../../services/care/appointments';
import type { Appointment } from '../../types/care';

const PAGE_SIZE = 10;

const renderAppointment = (appointment: Appointment) => (
  <AppointmentCard key={appointment.id} appointment={appointment} />
);

export const AppointmentsScreen = ({ navigation }: ScreenProps<'Appointments'>) => {
  const { t } = useTranslation();
  const pagination = usePagination(PAGE_SIZE);
  const query = useServiceQuery(loadAppointmentList, pagination.limit);
  const addAppointment = () => navigation.navigate('Appointment');
  const hasUpcoming = Boolean(query.data?.upcoming.length);

  return (
    <Screen
      header={<StackHeader title={t('care.appointments.title')} />}
      floatingButton={
        hasUpcoming && <FloatingButton label={t('care.appointments.add')} onPress={addAppointment} />
      }
    >
      <QueryView query={query}>
        {({ upcoming, past, waitingQuestions }) => (
          <>
            {hasUpcoming ? (
              <SectionHeader title={t('care.appointments.upcoming')} />
            ) : (
              <EmptyState
                icon={CalendarClock}
                tone="appointment"
                title={t('care.appointments.emptyTitle')}
                message={t('care.appointments.emptyMessage')}
              >
                <Button label={t('care.appointments.add')} icon={Plus} onPress={addAppointment} />
              </EmptyState>
            )}
            {upcoming.map(renderAppointment)}
            {waitingQuestions.length > 0 && (
              <>
                <SectionHeader title={t('care.questions.waiting')} />
                <QuestionList questions={waitingQuestions} />
                <Hint text={t('care.questions.waitingHint')} />
              </>
            )}
            {past.length > 0 && <SectionHeader title={t('care.appointments.past')} />}
            <PagedList items={past} pagination={pagination} renderItem={renderAppointment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
