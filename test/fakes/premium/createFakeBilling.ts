import type { StorePurchase } from '../../../types/billing';
import type { Clock } from '../../../types/dependencies/core';
import type { Billing } from '../../../types/dependencies/premium';
import { MILLISECONDS_PER_HOUR } from '../../../utils/timeZone';

export const BILLING_STATES = ['free', 'active', 'cancelled', 'lapsed', 'pending', 'failing'] as const;

/** `active` renews when its period ends. `cancelled` is paid for but will not renew. `failing` is an unreachable store. */
export type BillingState = (typeof BILLING_STATES)[number];

/** What happens in the store's purchase sheet. */
export const PURCHASE_ANSWERS = ['pay', 'defer', 'dismiss', 'decline'] as const;

export type PurchaseAnswer = (typeof PURCHASE_ANSWERS)[number];

const PERIOD_MILLISECONDS = 30 * 24 * MILLISECONDS_PER_HOUR;

export const createFakeBilling = (clock: Clock, onStateChange?: (state: BillingState) => void) => {
  let state: BillingState = 'free';
  let purchaseAnswer: PurchaseAnswer = 'pay';
  let expiresAt = 0;
  let managementOpenCount = 0;
  const listeners = new Set<() => void>();

  const setState = (nextState: BillingState) => {
    state = nextState;
    expiresAt = clock.getNow() + PERIOD_MILLISECONDS;
    onStateChange?.(state);
  };

  const assertReachable = () => {
    if (state === 'failing') throw new Error('The store is unreachable: state=failing');
  };

  const getStatus = async (): Promise<StorePurchase[]> => {
    assertReachable();
    while (state === 'active' && expiresAt <= clock.getNow()) expiresAt += PERIOD_MILLISECONDS;
    const purchase = { expiresAt, gracePeriodEndsAt: null, willRenew: state === 'active' };
    if (state === 'pending') return [{ ...purchase, state: 'pending' }];
    return state === 'active' || state === 'cancelled' ? [{ ...purchase, state: 'purchased' }] : [];
  };

  const billing: Billing = {
    termsUrl: 'https://example.com/terms',
    getStatus,
    restore: getStatus,
    purchase: async () => {
      assertReachable();
      if (purchaseAnswer === 'decline') throw new Error('The payment failed: purchaseAnswer=decline');
      if (purchaseAnswer === 'dismiss') return 'cancelled';
      setState(purchaseAnswer === 'pay' ? 'active' : 'pending');
      return purchaseAnswer === 'pay' ? 'purchased' : 'pending';
    },
    getPrice: async () => {
      assertReachable();
      return '€2.99';
    },
    openManagement: async () => {
      assertReachable();
      managementOpenCount += 1;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...billing,
    getState: () => state,
    /** Changes the account without telling the app, which finds out at its next request. */
    setState,
    /** Changes the account and sends the store's update event. */
    announceState: (nextState: BillingState) => {
      setState(nextState);
      listeners.forEach((listener) => listener());
    },
    getPurchaseAnswer: () => purchaseAnswer,
    setPurchaseAnswer: (answer: PurchaseAnswer) => void (purchaseAnswer = answer),
    getManagementOpenCount: () => managementOpenCount,
  };
};
