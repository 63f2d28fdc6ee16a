import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { isDeviceType } from '../../../domain/presets/formSetup';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadReminderStatus } from '../../../services/reminders/reminderStatus';
import type { SourceSummary } from '../../../types/dose';
import type { SourceSection } from '../../../types/sourceForm';
import { getSourceName } from '../../../utils/sourceName';

export const SettingsSection = ({ summary: { source, status } }: { summary: SourceSummary }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled, label } = source.reminders;
  const permission = useServiceQuery(loadReminderStatus).data?.permission ?? 'granted';
  const isDelivered = isEnabled && permission === 'granted';
  const hasSupply = !isDeviceType(source.type) && source.form !== 'session';
  const openSection = (section: SourceSection) =>
    navigation.navigate('SourceForm', { sourceId: source.id, section });

  const describeReminders = () => {
    if (!isEnabled) return t('routine.settings.remindersOff');
    if (!isDelivered) return t('routine.settings.notificationsBlocked');
    return label ? t('routine.settings.remindersLabelled', { label }) : t('routine.settings.remindersOn');
  };

  return (
    <>
      <SectionHeader title={t('routine.settings.title')} />
      {status !== 'stopped' && status !== 'finished' && (
        <ListCard
          title={t(
            source.purpose === 'contraception'
              ? 'routine.settings.schedule'
              : 'routine.settings.doseAndSchedule',
          )}
          subtitle={t('routine.settings.scheduleHint')}
          icon={Repeat}
          onPress={() => openSection('schedule')}
        />
      )}
      <ListCard
        title={t(hasSupply ? 'routine.settings.remindersAndSupply' : 'routine.settings.reminders')}
        subtitle={describeReminders()}
        icon={isDelivered ? Bell : BellOff}
        tone={isDelivered ? 'accent' : 'change'}
        onPress={() => openSection('reminders')}
      />
      <ListCard
        title={t(source.type === 'postOp' ? 'routine.settings.nameAndSurgery' : 'routine.form.name')}
        subtitle={getSourceName(source, t)}
        icon={Pencil}
        onPress={() => openSection('details')}
      />
    </>
  );
};
