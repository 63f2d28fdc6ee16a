import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { Services } from '../../services/createServices';
import { requestNotificationPermission } from '../../services/reminders/reminderStatus';
import { synchronize } from '../../services/synchronize';
import type { ReminderStatus } from '../../types/reminder';
import { Banner } from '../Banner';
import { Button } from '../Button';

const REMEDY_BY_PROBLEM = {
  denied: (services: Services) => services.reminderScheduler.openSettings('notifications'),
  undetermined: requestNotificationPermission,
  syncFailure: synchronize,
  exactAlarms: (services: Services) => services.reminderScheduler.openSettings('exactAlarms'),
};

/** Returns the most serious problem. */
const getProblem = (status: ReminderStatus): keyof typeof REMEDY_BY_PROBLEM | null => {
  if (status.permission !== 'granted') return status.permission;
  if (status.hasSyncFailure) return 'syncFailure';
  return status.canScheduleExactAlarms ? null : 'exactAlarms';
};

export const ReminderStatusBanner = ({ status }: { status: ReminderStatus }) => {
  const { t } = useTranslation();
  const { runAction, isRunning } = useServiceAction();
  const problem = getProblem(status);
  if (!problem) return null;

  return (
    <Banner
      icon={BellOff}
      title={t(`today.banners.${problem}.title`)}
      message={t(`today.banners.${problem}.message`)}
    >
      <Button
        isCompact
        tone="change"
        label={t(`today.banners.${problem}.action`)}
        isBusy={isRunning}
        onPress={() => runAction(REMEDY_BY_PROBLEM[problem])}
      />
    </Banner>
  );
};
