import {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
  type NotificationRequestInput,
} from 'expo-notifications';
import type { Reminder } from '../../types/reminder';
import { CATEGORY_ID, CHANNEL_IDS } from './notificationIds';

export const createNotificationRequest = (reminder: Reminder): NotificationRequestInput => {
  const { id, route } = reminder.payload;
  return {
    identifier: reminder.id,
    content: {
      title: reminder.title,
      body: reminder.body,
      sound: reminder.hasSound,
      priority: AndroidNotificationPriority.HIGH,
      // iOS stores `data` as a property list, which has no null.
      data: id === null ? { route } : { id, route },
      ...(reminder.hasActions && { categoryIdentifier: CATEGORY_ID, interruptionLevel: 'timeSensitive' }),
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: reminder.fireAt,
      channelId: reminder.hasSound ? CHANNEL_IDS.audible : CHANNEL_IDS.silent,
    },
  };
};
