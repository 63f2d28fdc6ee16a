import type { Services } from '../createServices';

export const applyQueuedActions = async (_services: Services): Promise<void> => {};
