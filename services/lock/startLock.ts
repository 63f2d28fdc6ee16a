import type { Services } from '../createServices';

export const startLock = async (_services: Services): Promise<void> => {};
