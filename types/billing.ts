import type { Instant } from './time';

/** What the store says about one purchase of the subscription, without interpretation. */
export type StorePurchase = {
  state: 'purchased' | 'pending' | 'revoked';
  /** Null on Google Play, whose client does not report an expiry. */
  expiresAt: Instant | null;
  gracePeriodEndsAt: Instant | null;
  willRenew: boolean;
};

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type PremiumStatus = {
  /** Premium is active before this instant. Null when it has never been active. */
  premiumUntil: Instant | null;
  /** The end of the paid period, where the store reports it. */
  paidUntil: Instant | null;
  willRenew: boolean;
  /** A purchase awaits payment or approval. */
  isPending: boolean;
};

export type PremiumFeature = 'insights' | 'scanning' | 'widgets' | 'watch';
