import { createReminderFakes } from '../../test/fakes/reminders';
import type { NotificationPermission } from '../../types/reminder';
import type { CoreStandIns } from './core';
import { createBrowserStorage } from './createBrowserStorage';

/** The permissions survive a reload. Pending reminders do not need to, because each start schedules them again. */
export const createReminderStandIns = (core: CoreStandIns) => {
  const storage = createBrowserStorage('reminders');
  const { actionQueue, reminderScheduler: fake } = createReminderFakes(core);

  const getPermission = () => (storage.getItem('permission') ?? 'granted') as NotificationPermission;
  const setPermission = (permission: NotificationPermission) => {
    storage.setItem('permission', permission);
    fake.setPermission(permission);
  };
  const canScheduleExactAlarms = () => storage.getItem('exactAlarms') !== 'false';
  const setExactAlarms = (isAllowed: boolean) => {
    storage.setItem('exactAlarms', String(isAllowed));
    fake.setExactAlarms(isAllowed);
  };
  const requestPermission = async () => {
    setPermission(await fake.requestPermission());
    return getPermission();
  };

  fake.setPermission(getPermission());
  fake.setExactAlarms(canScheduleExactAlarms());
  return {
    actionQueue,
    reminderScheduler: {
      ...fake,
      getPermission,
      setPermission,
      requestPermission,
      canScheduleExactAlarms,
      setExactAlarms,
    },
  };
};
