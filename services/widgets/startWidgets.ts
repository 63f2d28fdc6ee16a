import type { Services } from '../createServices';

export const startWidgets = async (_services: Services): Promise<void> => {};
