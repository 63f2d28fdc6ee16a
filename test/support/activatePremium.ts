import { refreshPremiumStatus } from '../../services/premium/subscription';
import { waitForSynchronization, type TestServices } from './createTestServices';

/** Subscribes in the fake store, for 30 days from the fake clock's time. */
export const activatePremium = async (services: TestServices) => {
  services.billing.setState('active');
  await refreshPremiumStatus(services);
  await waitForSynchronization(services);
};
