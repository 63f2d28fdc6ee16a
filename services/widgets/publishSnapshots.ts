import type { Services } from '../createServices';

export const publishSnapshots = async (_services: Services): Promise<void> => {};
