import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Services } from '../../services/createServices';
import { synchronizeHeadless } from '../../services/synchronizeHeadless';
import { parseReminderId } from '../../utils/reminderId';
import { ACTION_TYPES } from '../reminders/notificationIds';

const TASK_NAME = 'notification-action';

const handleResponse = async (services: Services, response: Notifications.NotificationResponse) => {
  const type = ACTION_TYPES.find((actionType) => actionType === response.actionIdentifier);
  if (!type) return;
  const reminderId = response.notification.request.identifier;
  const { datasetId, subjectId } = parseReminderId(reminderId);
  try {
    await services.actionQueue.append({
      // One tap can reach both the task and the listener. The equal id makes it count once.
      actionId: `${reminderId}_${type}`,
      datasetId,
      tappedAt: services.clock.getNow(),
      type,
      occurrenceId: subjectId,
    });
    // The tap is durable now. If it could not be stored, the notification stays for another try.
    await services.reminderScheduler.dismiss(reminderId);
  } catch (error) {
    services.log.record('notificationAction.failed', error);
  }
  await synchronizeHeadless(services);
};

/** Android runs the task while the app is in the background or killed, and the listener while it is open. */
export const registerNotificationTask = (services: Services): void => {
  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(services, data);
  });
  Notifications.registerTaskAsync(TASK_NAME).catch((error: unknown) =>
    services.log.record('registerNotificationTask.failed', error),
  );
  Notifications.addNotificationResponseReceivedListener(
    (response) => void handleResponse(services, response),
  );
};
