import type { Clock } from '../../../types/dependencies/core';
import { createFakeActionQueue } from './createFakeActionQueue';
import { createFakeReminderScheduler } from './createFakeReminderScheduler';

export const createReminderFakes = ({ clock }: { clock: Clock }) => {
  const actionQueue = createFakeActionQueue();
  return { actionQueue, reminderScheduler: createFakeReminderScheduler(clock, actionQueue) };
};
