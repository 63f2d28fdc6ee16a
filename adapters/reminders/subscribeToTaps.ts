import * as Notifications from 'expo-notifications';
import type { ReminderScheduler } from '../../types/dependencies/reminders';
import { REMINDER_ROUTES } from '../../types/reminder';

export const subscribeToTaps: ReminderScheduler['subscribeToTaps'] = (listener) => {
  const handleResponse = (response: Notifications.NotificationResponse | null) => {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    // The library keeps the last response for the next reader until it is cleared.
    Notifications.clearLastNotificationResponse();
    const data = response.notification.request.content.data ?? {};
    listener({
      id: typeof data.id === 'string' ? data.id : null,
      route: REMINDER_ROUTES.find((route) => route === data.route) ?? 'today',
    });
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
