import type { Services } from '../createServices';
import { refreshPremiumStatus } from './subscription';

/** Follows the store from now on. The app's start does not wait for its answer. */
export const startPremium = async (services: Services): Promise<void> => {
  const requestRefresh = () => void refreshPremiumStatus(services);
  services.billing.subscribe(requestRefresh);
  services.lifecycle.subscribe((state) => {
    if (state === 'active') requestRefresh();
  });
  requestRefresh();
};
