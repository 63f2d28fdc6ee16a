import { FREE_STATUS, isPremiumActive } from '../../domain/premium/premiumStatus';
import type { PremiumStatus } from '../../types/billing';
import type { Services } from '../createServices';
import { readJsonSecret } from '../jsonSecrets';

export class PremiumRequiredError extends Error {
  override name = 'PremiumRequiredError';
}

/**
 * The last status that the store confirmed. It never contacts the store.
 * The status lives in the secure store, where no backup or import can set it.
 */
export const loadPremiumStatus = async (services: Services): Promise<PremiumStatus> =>
  (await readJsonSecret<PremiumStatus>(services, 'premiumStatus')) ?? FREE_STATUS;

export const assertPremiumActive = async (services: Services): Promise<void> => {
  const status = await loadPremiumStatus(services);
  if (!isPremiumActive(status, services.clock.getNow())) {
    throw new PremiumRequiredError(`Premium is inactive: premiumUntil=${status.premiumUntil}`);
  }
};
