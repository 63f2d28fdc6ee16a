import type { Services } from '../createServices';

export const startBackup = async (_services: Services): Promise<void> => {};
