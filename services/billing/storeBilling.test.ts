import { Platform } from 'react-native';

import {
  requireStoreBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from '@/modules/store-billing/src/storeBillingModule';
import { flushPromises, PRODUCT_ID } from '@/tests/support/entitlementFixture';

import { createStoreBilling } from './storeBilling';

jest.mock('@/modules/store-billing/src/storeBillingModule');

const PURCHASE: NativePurchase = { productId: PRODUCT_ID, state: 'purchased', expiresAt: 2000 };
const SUBSCRIPTION = { productId: PRODUCT_ID, periodEndsAt: 2000 };

function createAdapter(purchases: NativePurchase[] = []) {
  const store: jest.Mocked<StoreBillingModule> = {
    getProducts: jest.fn().mockResolvedValue({ value: [] }),
    getPurchases: jest.fn().mockResolvedValue({ value: purchases }),
    purchase: jest.fn().mockResolvedValue({ value: purchases }),
    acknowledge: jest.fn().mockResolvedValue({ value: true }),
    syncAccount: jest.fn().mockResolvedValue({ value: true }),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  jest.mocked(requireStoreBillingModule).mockReturnValue(store);
  return { store, billing: createStoreBilling({ now: () => 1000 }) };
}

afterEach(() => jest.restoreAllMocks());

test('getProducts requests the configured product ids', async () => {
  const { billing, store } = createAdapter();

  await billing.getProducts();

  expect(store.getProducts).toHaveBeenCalledWith([PRODUCT_ID]);
});

test('getEntitlement does not prompt for the account', async () => {
  const { billing, store } = createAdapter([PURCHASE]);

  expect(await billing.getEntitlement()).toEqual(SUBSCRIPTION);
  expect(store.syncAccount).not.toHaveBeenCalled();
});

test('a failed query rejects instead of reporting no subscription', async () => {
  const { billing, store } = createAdapter();
  store.getPurchases.mockResolvedValue({ failure: { reason: 'offline', message: '' } });

  await expect(billing.getEntitlement()).rejects.toMatchObject({
    reason: 'offline',
    storeMessage: null,
  });
});

describe('purchase', () => {
  test('returns the subscription', async () => {
    const { billing } = createAdapter([PURCHASE]);

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      status: 'purchased',
      subscription: SUBSCRIPTION,
    });
  });

  test('reports a pending purchase', async () => {
    const { billing } = createAdapter([{ productId: PRODUCT_ID, state: 'pending' }]);

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ status: 'pending' });
  });

  test.each(['cancelled', 'offline', 'refused'] as const)(
    'rejects with the reason %s',
    async (reason) => {
      const { billing, store } = createAdapter();
      store.purchase.mockResolvedValue({ failure: { reason, message: 'Store text.' } });

      await expect(billing.purchase(PRODUCT_ID)).rejects.toMatchObject({
        reason,
        storeMessage: 'Store text.',
      });
    },
  );

  test('of an owned subscription succeeds', async () => {
    const { billing, store } = createAdapter([PURCHASE]);
    store.purchase.mockResolvedValue({ failure: { reason: 'alreadyOwned', message: '' } });

    expect(await billing.purchase(PRODUCT_ID)).toMatchObject({ status: 'purchased' });
  });

  test("of an owned but suspended subscription is refused with the store's message", async () => {
    const { billing, store } = createAdapter([{ productId: PRODUCT_ID, state: 'suspended' }]);
    store.purchase.mockResolvedValue({ failure: { reason: 'alreadyOwned', message: 'Owned.' } });

    await expect(billing.purchase(PRODUCT_ID)).rejects.toMatchObject({
      reason: 'refused',
      storeMessage: 'Owned.',
    });
  });
});

describe('acknowledgement', () => {
  const unacknowledged = { ...PURCHASE, unacknowledgedToken: 'token' };

  test('follows a purchase', async () => {
    const { billing, store } = createAdapter([unacknowledged]);

    await billing.purchase(PRODUCT_ID);

    expect(store.acknowledge).toHaveBeenCalledWith('token');
  });

  test('skips a pending purchase', async () => {
    const { billing, store } = createAdapter([{ ...unacknowledged, state: 'pending' }]);

    await billing.getEntitlement();

    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  test('that fails keeps the subscription and is retried by the next query', async () => {
    const { billing, store } = createAdapter([unacknowledged]);
    jest.spyOn(console, 'warn').mockImplementation();
    store.acknowledge.mockResolvedValueOnce({ failure: { reason: 'offline', message: '' } });

    expect(await billing.getEntitlement()).toEqual(SUBSCRIPTION);
    await flushPromises();
    await billing.getEntitlement();

    expect(store.acknowledge).toHaveBeenCalledTimes(2);
  });
});

test.each([
  ['ios', 1],
  ['android', 0],
] as const)('restore on %s syncs the account %d times', async (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { billing, store } = createAdapter([PURCHASE]);

  expect(await billing.restore()).toEqual(SUBSCRIPTION);
  expect(store.syncAccount).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
] as const)('the manage link on %s opens %s', (platform, expectedHost) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createAdapter().billing.getManageSubscriptionUrl()).toContain(expectedHost);
});

test('onChange forwards the native event', () => {
  const { billing, store } = createAdapter();
  const listener = jest.fn();
  billing.onChange(listener);

  store.addListener.mock.calls[0]?.[1]();

  expect(listener).toHaveBeenCalledTimes(1);
});
