import { createBilling } from '../../adapters/premium/createBilling';

const createStore = (purchases) => ({
  listPurchases: jest.fn(async () => purchases),
  acknowledge: jest.fn(async () => {}),
  synchronize: jest.fn(async () => {}),
  purchase: jest.fn(async () => 'alreadyOwned'),
});

const PLAY_PURCHASE = { token: 'a', state: 'purchased', isAcknowledged: false, willRenew: true };

test('getStatus acknowledges only paid purchases that are not yet acknowledged', async () => {
  const store = createStore([
    PLAY_PURCHASE,
    { ...PLAY_PURCHASE, token: 'b', isAcknowledged: true },
    { ...PLAY_PURCHASE, token: 'c', state: 'pending' },
  ]);

  await createBilling(store, '').getStatus();

  expect(store.acknowledge.mock.calls).toEqual([['a']]);
});

test('a failed acknowledgement still reports the purchase', async () => {
  const store = createStore([PLAY_PURCHASE]);
  store.acknowledge.mockRejectedValue(new Error('responseCode=2'));

  const purchases = await createBilling(store, '').getStatus();

  expect(purchases).toEqual([
    { state: 'purchased', expiresAt: null, gracePeriodEndsAt: null, willRenew: true },
  ]);
});

test('buying a subscription that is already owned counts as a purchase', async () => {
  expect(await createBilling(createStore([]), '').purchase()).toBe('purchased');
});

test('only restore synchronizes with the store, which can prompt for a sign-in', async () => {
  const store = createStore([]);
  const billing = createBilling(store, '');

  await billing.getStatus();
  await billing.purchase();
  await billing.restore();

  expect(store.synchronize).toHaveBeenCalledTimes(1);
});
