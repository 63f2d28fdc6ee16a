import type { Services } from '../createServices';

export const startPremium = async (_services: Services): Promise<void> => {};
