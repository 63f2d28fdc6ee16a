import type { Services } from '../createServices';

export const startReminders = async (_services: Services): Promise<void> => {};
