import type { Services } from '../createServices';

export const scheduleBackup = async (_services: Services): Promise<void> => {};
