import type { ReminderDependencies } from '../../types/dependencies/reminders';

export const createReminderAdapters = (): ReminderDependencies => ({});
