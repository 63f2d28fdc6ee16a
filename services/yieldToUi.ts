import { waitMilliseconds } from '../utils/waitMilliseconds';
import type { Services } from './createServices';

/** Lets touches and drawing run. In the background it returns at once, because Android pauses timers there. */
export const yieldToUi = async ({ lifecycle }: Services): Promise<void> => {
  if (lifecycle.getState() === 'active') await waitMilliseconds(0);
};
