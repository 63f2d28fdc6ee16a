import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';
import type { ActionLabels, ReminderScheduler } from '../../types/dependencies/reminders';
import type { NotificationPermission, ReminderPlan } from '../../types/reminder';
import { isReminderOfSource } from '../../utils/reminderId';
import { createNotificationRequest } from './createNotificationRequest';
import { ACTION_TYPES, CATEGORY_ID, CHANNEL_IDS } from './notificationIds';
import { deleteFile, getSharedDirectory, writeJsonFile } from './sharedFiles';
import { subscribeToTaps } from './subscribeToTaps';

const IOS_CAPACITY = 64;
/** Android throws at 500 alarms per app, and libraries use a few. */
const ANDROID_CAPACITY = 400;
const PLAN_FILE_NAME = 'reminder-plan.json';

const getPermission = async (): Promise<NotificationPermission> => {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before the first prompt too. `granted` with that status means
  // that notifications are turned off in the system settings, where a prompt does not help.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
};

const requestPermission = async (): Promise<NotificationPermission> => {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
};

const configureNotifications = async (labels: ActionLabels): Promise<void> => {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.audible, {
      name: labels.channelName,
      importance,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.silent, {
      name: labels.silentChannelName,
      importance,
      sound: null,
    });
  }
  // A watch mirrors an action, and a locked phone runs it, only if it neither opens the app nor authenticates.
  await Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    ACTION_TYPES.map((type) => ({
      identifier: type,
      buttonTitle: labels[type],
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    })),
  );
};

const listPending = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => ({ id: identifier }));

const saveRefillPlan = async (plan: ReminderPlan | null): Promise<void> => {
  if (plan) writeJsonFile(getSharedDirectory(), PLAN_FILE_NAME, plan);
  else deleteFile(getSharedDirectory(), PLAN_FILE_NAME);
};

export const createReminderScheduler = (): ReminderScheduler => {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,
    configure: configureNotifications,
    schedule: async (reminder) => {
      if ((await getPermission()) !== 'granted') return 'denied';
      await Notifications.scheduleNotificationAsync(createNotificationRequest(reminder));
      return 'scheduled';
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelForSource: async (sourceId) => {
      for (const { id } of await listPending()) {
        if (isReminderOfSource(id, sourceId)) await Notifications.cancelScheduledNotificationAsync(id);
      }
    },
    listPending,
    listDelivered: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => ({
        id: request.identifier,
      })),
    dismiss: Notifications.dismissNotificationAsync,
    saveRefillPlan: Platform.OS === 'ios' ? saveRefillPlan : undefined,
    getStatus: async () => ({
      permission: await getPermission(),
      canScheduleExactAlarms: Platform.OS === 'ios' || (await canScheduleExactAlarms()),
    }),
    requestPermission,
    openSettings: (page) => openSettings(page === 'exactAlarms' ? 'alarms' : 'notifications'),
    subscribeToTaps,
  };
};
