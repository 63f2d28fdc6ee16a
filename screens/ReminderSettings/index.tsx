import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { OptionCard } from '../../components/OptionCard';
import { QueryView } from '../../components/QueryView';
import { ReminderStatusBanner } from '../../components/reminders/ReminderStatusBanner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadReminderSettings, updateNotificationStyle } from '../../services/reminders/reminderSettings';
import { loadReminderStatus } from '../../services/reminders/reminderStatus';
import { NEUTRAL_TEXT_IDS, type NotificationStyle, type ReminderSettings } from '../../types/reminder';
import { NotificationPreview } from './components/NotificationPreview';
import { TimeZoneCard } from './components/TimeZoneCard';

const SNOOZE_MINUTE_CHOICES = [15, 30, 60];

const PermissionState = () => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const { data: status } = useServiceQuery(loadReminderStatus);
  if (!status) return null;

  return (
    <>
      <ReminderStatusBanner status={status} />
      {status.permission === 'granted' && (
        <ListCard
          icon={BellRing}
          title={t('today.reminderSettings.allowed')}
          subtitle={t('today.reminderSettings.allowedHint')}
          onPress={() => runAction((services) => services.reminderScheduler.openSettings('notifications'))}
        />
      )}
    </>
  );
};

const SettingsFields = ({ settings }: { settings: ReminderSettings }) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const saveStyle = (changes: Partial<NotificationStyle>) =>
    runAction((services) => updateNotificationStyle(services, changes));

  return (
    <>
      <SectionHeader title={t('today.reminderSettings.text')} />
      {NEUTRAL_TEXT_IDS.map((textId) => (
        <OptionCard
          key={textId}
          title={t(`notifications.texts.${textId}`)}
          isSelected={textId === settings.textId}
          onPress={() => saveStyle({ textId })}
        />
      ))}
      <Hint text={t('today.reminderSettings.textHint')} />
      <SectionHeader title={t('today.reminderSettings.behavior')} />
      <Card>
        <SwitchRow
          label={t('today.reminderSettings.sound')}
          hint={t('today.reminderSettings.soundHint')}
          value={settings.hasSound}
          onChange={(hasSound) => saveStyle({ hasSound })}
        />
        <ChoiceChips
          label={t('today.reminderSettings.snooze')}
          choices={SNOOZE_MINUTE_CHOICES.map((minutes) => ({
            value: minutes,
            label: t('doses.minutes', { minutes }),
          }))}
          value={settings.snoozeMinutes}
          onChange={(snoozeMinutes) => saveStyle({ snoozeMinutes })}
        />
      </Card>
      <SectionHeader title={t('today.reminderSettings.timeZone')} />
      <TimeZoneCard reminderTimeZone={settings.timeZone} />
    </>
  );
};

export const ReminderSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadReminderSettings);
  return (
    <Screen
      header={<StackHeader title={t('today.reminderSettings.title')} />}
      hero={query.data && <NotificationPreview text={t(`notifications.texts.${query.data.textId}`)} />}
    >
      <PermissionState />
      <QueryView query={query}>{(settings) => <SettingsFields settings={settings} />}</QueryView>
    </Screen>
  );
};
