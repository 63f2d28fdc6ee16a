import type { StoreModule } from '../../modules/rondel-billing/types';
import type { StorePurchase } from '../../types/billing';
import type { Billing } from '../../types/dependencies/premium';

/** The id of the monthly subscription in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'rondel_premium_monthly';

export const createBilling = (store: StoreModule, termsUrl: string): Billing => {
  const getStatus = async (): Promise<StorePurchase[]> => {
    const purchases = await store.listPurchases(PRODUCT_ID);
    // Google Play refunds a purchase that stays unacknowledged for three days. A failed
    // acknowledgement must not withhold what was paid for, and the next call repeats it.
    await Promise.allSettled(
      purchases
        .filter(({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged)
        .map(({ token }) => store.acknowledge(token)),
    );
    return purchases.map(({ state, expiresAt, gracePeriodEndsAt, willRenew }) => ({
      state,
      expiresAt: expiresAt ?? null,
      gracePeriodEndsAt: gracePeriodEndsAt ?? null,
      willRenew,
    }));
  };

  return {
    termsUrl,
    getStatus,
    purchase: async () => {
      const outcome = await store.purchase(PRODUCT_ID);
      return outcome === 'alreadyOwned' ? 'purchased' : outcome;
    },
    restore: async () => {
      await store.synchronize();
      return getStatus();
    },
    getPrice: () => store.getPrice(PRODUCT_ID),
    openManagement: () => store.openManagement(PRODUCT_ID),
    subscribe: (listener) => {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
};
