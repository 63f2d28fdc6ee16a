import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadReminderStatus, requestNotificationPermission } from '../../services/reminders/reminderStatus';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Shown beside a planned reminder while the system would not deliver it. */
export const NotificationsOffBanner = () => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const { data: status } = useServiceQuery(loadReminderStatus);
  if (!status || status.permission === 'granted') return null;

  const turnOn = () =>
    runAction((services) =>
      status.permission === 'denied'
        ? services.reminderScheduler.openSettings('notifications')
        : requestNotificationPermission(services),
    );

  return (
    <Banner icon={BellOff} message={t('care.permission.message')}>
      <Button label={t('care.permission.action')} tone="change" isCompact onPress={turnOn} />
    </Banner>
  );
};
