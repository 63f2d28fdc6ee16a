import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { SummaryProps } from '../types';

/** The clinic sets the dates of the follow-up tests, so none is suggested. */
export const PepFollowUp = ({ summary }: Pick<SummaryProps, 'summary'>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon={CalendarPlus}
      tone="appointment"
      title={t('routine.pep.followUpTitle')}
      message={t(summary.status === 'finished' ? 'routine.pep.followUpAfter' : 'routine.pep.followUpDuring')}
    >
      <Button
        label={t('routine.pep.addAppointment')}
        tone="appointment"
        isCompact
        onPress={() => navigation.navigate('Appointment', { label: t('routine.pep.appointmentLabel') })}
      />
    </Banner>
  );
};
