import type { Services } from '../createServices';

/** Applies a Done or a Snooze that arrives while the app runs. */
export const startReminders = async ({ actionQueue, events }: Services): Promise<void> => {
  actionQueue.subscribe(() => events.emit('dataChanged'));
};
