import type { Services } from '../createServices';

export const syncReminders = async (_services: Services): Promise<void> => {};
