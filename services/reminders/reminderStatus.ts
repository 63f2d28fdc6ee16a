import type { NotificationPermission, ReminderStatus } from '../../types/reminder';
import type { Services } from '../createServices';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';

export const loadReminderStatus = async ({
  reminderScheduler,
  reminderRuntime,
}: Services): Promise<ReminderStatus> => ({
  ...(await reminderScheduler.getStatus()),
  hasSyncFailure: reminderRuntime.hasSyncFailure,
});

/** Shows the system's prompt, then reloads the screens and starts a synchronization. */
export const requestNotificationPermission = async (services: Services): Promise<NotificationPermission> => {
  const permission = await runWithoutAutoLock(services, () => services.reminderScheduler.requestPermission());
  services.events.emit('dataChanged');
  return permission;
};
