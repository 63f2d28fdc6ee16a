import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadJournalReminderTime, setJournalReminderTime } from '../../../services/journal/journalReminder';
import {
  loadReminderStatus,
  requestNotificationPermission,
} from '../../../services/reminders/reminderStatus';
import type { LocalTime } from '../../../types/time';

const DEFAULT_TIME = '20:00';

export const ReminderSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const timeQuery = useServiceQuery(loadJournalReminderTime);
  const { data: status } = useServiceQuery(loadReminderStatus);

  const saveTime = (time: LocalTime | null) =>
    runAction(async (services) => {
      await setJournalReminderTime(services, time);
      if (time !== null && status?.permission === 'undetermined')
        await requestNotificationPermission(services);
    });

  return (
    <Sheet title={t('journal.reminder.title')} onClose={onClose}>
      <QueryView query={timeQuery}>
        {(time) => (
          <>
            <SwitchRow
              label={t('journal.reminder.switch')}
              hint={t('journal.reminder.hint')}
              value={time !== null}
              onChange={(isEnabled) => saveTime(isEnabled ? DEFAULT_TIME : null)}
            />
            {time !== null && (
              <DateTimeField mode="time" label={t('common.time')} value={time} onChange={saveTime} />
            )}
            {time !== null && status?.permission === 'denied' && (
              <Banner icon={BellOff} message={t('journal.reminder.denied')}>
                <Button
                  label={t('journal.reminder.openSettings')}
                  tone="change"
                  isCompact
                  onPress={() =>
                    runAction((services) => services.reminderScheduler.openSettings('notifications'))
                  }
                />
              </Banner>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
};
