import { MILLISECONDS_PER_DAY } from '../../constants/time';
import type { PremiumStatus, StorePurchase } from '../../types/billing';
import type { Instant } from '../../types/time';

/** Covers a renewal that happens while the phone is offline. */
const RENEWAL_ALLOWANCE_DAYS = 3;
/** Without an expiry, Premium lasts this many days from the store's last confirmation. */
const OFFLINE_ALLOWANCE_DAYS = { renewing: 35, cancelled: 7 };

export const FREE_STATUS: PremiumStatus = {
  premiumUntil: null,
  paidUntil: null,
  willRenew: false,
  isPending: false,
};

export const isPremiumActive = (
  { premiumUntil }: Pick<PremiumStatus, 'premiumUntil'>,
  now: Instant,
): boolean => premiumUntil !== null && now < premiumUntil;

const getEntitlementEnd = (purchase: StorePurchase, now: Instant): Instant => {
  const { expiresAt, gracePeriodEndsAt, willRenew } = purchase;
  if (expiresAt === null) {
    // Whole days, so that the result stays the same between two confirmations on one day.
    const dayCount = willRenew ? OFFLINE_ALLOWANCE_DAYS.renewing : OFFLINE_ALLOWANCE_DAYS.cancelled;
    return (Math.ceil(now / MILLISECONDS_PER_DAY) + dayCount) * MILLISECONDS_PER_DAY;
  }
  const allowance = willRenew ? RENEWAL_ALLOWANCE_DAYS * MILLISECONDS_PER_DAY : 0;
  return Math.max(expiresAt + allowance, gracePeriodEndsAt ?? 0);
};

/** The status after the store has answered with `purchases`. An answer without a purchase is a lapse. */
export const derivePremiumStatus = (
  purchases: StorePurchase[],
  previous: PremiumStatus,
  now: Instant,
): PremiumStatus => {
  const [current] = purchases
    .filter(({ state }) => state === 'purchased')
    .map((purchase) => ({ ...purchase, premiumUntil: getEntitlementEnd(purchase, now) }))
    .filter((purchase) => isPremiumActive(purchase, now))
    .sort((a, b) => b.premiumUntil - a.premiumUntil);
  if (current) {
    const { premiumUntil, expiresAt, willRenew } = current;
    return { premiumUntil, paidUntil: expiresAt, willRenew, isPending: false };
  }
  return {
    ...FREE_STATUS,
    premiumUntil: previous.premiumUntil === null ? null : Math.min(previous.premiumUntil, now),
    isPending: purchases.some(({ state }) => state === 'pending'),
  };
};

/** `cancelled` is still active, and will not renew. */
export type PremiumState = 'free' | 'active' | 'cancelled' | 'pending' | 'lapsed';

export const getPremiumState = (status: PremiumStatus, now: Instant): PremiumState => {
  if (isPremiumActive(status, now)) return status.willRenew ? 'active' : 'cancelled';
  if (status.isPending) return 'pending';
  return status.premiumUntil === null ? 'free' : 'lapsed';
};
