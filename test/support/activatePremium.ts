import { refreshPremiumStatus } from '../../services/premium/subscription';
import { waitForSynchronization, type TestServices } from './createTestServices';

/** Subscribes in the fake store, for 30 days from the fake clock's time. */
export const activatePremium = async (services: TestServices) => {
  // Creating the database clears the secure store, so it comes first, as at the app's start.
  await services.database.open();
  services.billing.setState('active');
  await refreshPremiumStatus(services);
  await waitForSynchronization(services);
};
