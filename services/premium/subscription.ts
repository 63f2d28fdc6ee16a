import { derivePremiumStatus, isPremiumActive } from '../../domain/premium/premiumStatus';
import type { PremiumStatus, PurchaseOutcome, StorePurchase } from '../../types/billing';
import type { Services } from '../createServices';
import { writeJsonSecret } from '../jsonSecrets';
import { runWithoutAutoLock } from '../lock/runWithoutAutoLock';
import { synchronize } from '../synchronize';
import { loadPremiumStatus } from './loadPremiumStatus';

const updateStatus = (
  services: Services,
  fetchPurchases: () => Promise<StorePurchase[]>,
): Promise<PremiumStatus> =>
  services.premiumRuntime.statusQueue(async () => {
    const purchases = await fetchPurchases();
    const previous = await loadPremiumStatus(services);
    const now = services.clock.getNow();
    const status = derivePremiumStatus(purchases, previous, now);
    if (purchases.length === 0 && isPremiumActive(previous, now)) {
      // Offline, both stores answer from a cache. Only a store that can quote a price ends Premium early.
      await services.billing.getPrice();
    }
    if (JSON.stringify(status) !== JSON.stringify(previous)) {
      await writeJsonSecret(services, 'premiumStatus', status);
      services.events.emit('statusChanged');
      void synchronize(services);
    }
    return status;
  });

/** Asks the store for the current status. When it is unreachable, the last status stays. */
export const refreshPremiumStatus = async (services: Services): Promise<void> => {
  try {
    await updateStatus(services, () => services.billing.getStatus());
  } catch (error) {
    services.log.record('refreshPremiumStatus.failed', error);
  }
};

/** `unconfirmed` is a purchase that the store made but does not list yet. */
export const purchasePremium = async (
  services: Services,
): Promise<PurchaseOutcome | 'unconfirmed' | 'failed'> => {
  const outcome = await runWithoutAutoLock(services, () => services.billing.purchase()).catch(
    (error: unknown) => {
      services.log.record('purchasePremium.failed', error);
      return 'failed' as const;
    },
  );
  await refreshPremiumStatus(services);
  if (isPremiumActive(await loadPremiumStatus(services), services.clock.getNow())) return 'purchased';
  return outcome === 'purchased' ? 'unconfirmed' : outcome;
};

/** Resolves to whether Premium is active afterwards. Rejects when the store is unreachable. */
export const restorePremium = async (services: Services): Promise<boolean> => {
  const status = await updateStatus(services, () =>
    runWithoutAutoLock(services, () => services.billing.restore()),
  );
  return isPremiumActive(status, services.clock.getNow());
};

export const loadPremiumPrice = (services: Services): Promise<string> => services.billing.getPrice();
