import type { ReminderDependencies } from '../../types/dependencies/reminders';
import { createActionQueue } from './createActionQueue';
import { createReminderScheduler } from './createReminderScheduler';

export const createReminderAdapters = (): ReminderDependencies => ({
  reminderScheduler: createReminderScheduler(),
  actionQueue: createActionQueue(),
});
