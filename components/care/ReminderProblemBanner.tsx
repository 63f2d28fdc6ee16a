import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadReminderStatus } from '../../services/reminders/reminderStatus';
import { ReminderStatusBanner } from '../reminders/ReminderStatusBanner';

/** Shown beside a planned reminder while the system would not deliver it on time. */
export const ReminderProblemBanner = () => {
  const { data: status } = useServiceQuery(loadReminderStatus);
  return status ? <ReminderStatusBanner status={status} /> : null;
};
