import fc from 'fast-check';
import {
  derivePremiumStatus,
  FREE_STATUS,
  getPremiumState,
  isPremiumActive,
} from '../../domain/premium/premiumStatus';

const DAY = 86_400_000;
const NOW = 20_000 * DAY;

const createPurchase = (fields = {}) => ({
  state: 'purchased',
  expiresAt: NOW + 10 * DAY,
  gracePeriodEndsAt: null,
  willRenew: true,
  ...fields,
});

const countActiveDays = (fields) =>
  (derivePremiumStatus([createPurchase(fields)], FREE_STATUS, NOW).premiumUntil - NOW) / DAY;

test('a cancelled subscription lasts exactly until its expiry', () => {
  expect(countActiveDays({ willRenew: false })).toBe(10);
});

test('a renewing subscription lasts three days longer, to cover a renewal while offline', () => {
  expect(countActiveDays({})).toBe(13);
});

test("the store's grace period extends an expired subscription", () => {
  expect(countActiveDays({ expiresAt: NOW - 5 * DAY, gracePeriodEndsAt: NOW + 11 * DAY })).toBe(11);
});

test.each([
  [true, 35],
  [false, 7],
])('without an expiry and with willRenew=%s, a confirmation lasts %d days', (willRenew, dayCount) => {
  expect(countActiveDays({ expiresAt: null, willRenew })).toBe(dayCount);
});

test('Premium ends at premiumUntil', () => {
  expect([NOW - 1, NOW].map((now) => isPremiumActive({ premiumUntil: NOW }, now))).toEqual([true, false]);
});

test('an empty answer is a lapse only after an earlier subscription', () => {
  const active = derivePremiumStatus([createPurchase()], FREE_STATUS, NOW);

  const states = [FREE_STATUS, active].map((previous) =>
    getPremiumState(derivePremiumStatus([], previous, NOW), NOW),
  );

  expect(states).toEqual(['free', 'lapsed']);
});

test('pending and revoked purchases never give Premium', () => {
  const purchase = fc.record({
    state: fc.constantFrom('pending', 'revoked'),
    expiresAt: fc.option(fc.integer({ min: 0, max: 2 * NOW })),
    gracePeriodEndsAt: fc.option(fc.integer({ min: 0, max: 2 * NOW })),
    willRenew: fc.boolean(),
  });
  const previous = { ...FREE_STATUS, premiumUntil: NOW + DAY };

  fc.assert(
    fc.property(
      fc.array(purchase),
      (purchases) => !isPremiumActive(derivePremiumStatus(purchases, previous, NOW), NOW),
    ),
  );
});
