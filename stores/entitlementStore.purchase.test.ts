import { FAKE_REFUSAL_MESSAGE, type FakeBillingMode } from '@/dev/billing.fake';
import { BillingError, type Product, type PurchaseResult } from '@/services/billing/billing';
import {
  createDeferred,
  createEntitlementFixture,
  FIRST_OPEN_AT,
  flushPromises,
  PRODUCT_ID,
} from '@/tests/support/entitlementFixture';
import { DAY_MS } from '@/utils/time';

const PURCHASED: PurchaseResult = {
  status: 'purchased',
  subscription: { productId: PRODUCT_ID, periodEndsAt: FIRST_OPEN_AT + 365 * DAY_MS },
};

async function launchAfterTrial(mode: FakeBillingMode = 'trial') {
  const fixture = createEntitlementFixture();
  fixture.advanceDays(8);
  fixture.billing.setMode(mode);
  return { ...fixture, getState: await fixture.launchApp() };
}

afterEach(() => jest.restoreAllMocks());

describe('purchase', () => {
  test('unlocks playback', async () => {
    const { getState } = await launchAfterTrial();

    await getState().purchase(PRODUCT_ID);

    expect(getState().transaction).toEqual({ status: 'purchased' });
    expect(getState().canStartPlayback()).toBe(true);
  });

  test('survives an offline relaunch', async () => {
    const { billing, getState, launchApp } = await launchAfterTrial();
    await getState().purchase(PRODUCT_ID);
    billing.setMode('offline');

    const getRelaunchedState = await launchApp();

    expect(getRelaunchedState().status).toBe('active');
  });

  test.each([
    ['refuse', { status: 'refused', message: FAKE_REFUSAL_MESSAGE }],
    ['offline', { status: 'offline' }],
    ['pending', { status: 'pending' }],
    ['cancel', { status: 'idle' }],
  ] as const)('in mode %s ends as %j and changes nothing', async (mode, expected) => {
    const { getState } = await launchAfterTrial(mode);
    const { entitlement } = getState();

    await getState().purchase(PRODUCT_ID);

    expect(getState().transaction).toEqual(expected);
    expect(getState().entitlement).toEqual(entitlement);
  });

  test('with an unexpected error is refused without exposing its message', async () => {
    const { billing, getState } = await launchAfterTrial();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Missing activity.'));

    await getState().purchase(PRODUCT_ID);

    expect(getState().transaction).toEqual({ status: 'refused', message: null });
  });

  test('that is pending completes when the store approves it', async () => {
    const { billing, getState } = await launchAfterTrial('pending');
    await getState().purchase(PRODUCT_ID);

    billing.setMode('active');
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'active', transaction: { status: 'purchased' } });
  });

  test('ignores a second call while the first is in progress', async () => {
    const { billing, getState } = await launchAfterTrial();
    const purchase = jest.spyOn(billing, 'purchase');

    await Promise.all([getState().purchase(PRODUCT_ID), getState().purchase(PRODUCT_ID)]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('wins over a check that completed while its sheet was open', async () => {
    const { billing, getState } = await launchAfterTrial();
    const result = createDeferred<PurchaseResult>();
    jest.spyOn(billing, 'purchase').mockReturnValue(result.promise);
    const purchase = getState().purchase(PRODUCT_ID);
    await getState().refresh();

    result.resolve(PURCHASED);
    await purchase;

    expect(getState().status).toBe('active');
  });

  test('wins over an earlier check that replies later', async () => {
    const { billing, getState } = await launchAfterTrial();
    const lateReply = createDeferred<null>();
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(lateReply.promise);
    const refresh = getState().refresh();
    await getState().purchase(PRODUCT_ID);

    lateReply.resolve(null);
    await refresh;

    expect(getState().status).toBe('active');
  });
});

describe('restore', () => {
  test('unlocks playback with a purchase that a check does not find', async () => {
    const { getState } = await launchAfterTrial('restorable');
    expect(getState().canStartPlayback()).toBe(false);

    await getState().restore();

    expect(getState()).toMatchObject({ status: 'active', transaction: { status: 'restored' } });
  });

  test.each([
    ['trial', 'nothingToRestore'],
    ['expired', 'nothingToRestore'],
    ['offline', 'offline'],
    ['refuse', 'refused'],
    ['cancel', 'idle'],
  ] as const)('in mode %s ends as %s', async (mode, expected) => {
    const { getState } = await launchAfterTrial(mode);

    await getState().restore();

    expect(getState()).toMatchObject({ status: 'expired', transaction: { status: expected } });
  });

  test('with a late empty reply does not overwrite a newer subscription', async () => {
    const { billing, getState } = await launchAfterTrial();
    const lateReply = createDeferred<null>();
    jest.spyOn(billing, 'restore').mockReturnValue(lateReply.promise);
    const restore = getState().restore();
    billing.setMode('active');
    await flushPromises();

    lateReply.resolve(null);
    await restore;

    expect(getState().status).toBe('active');
  });
});

describe('clearTransactionOutcome', () => {
  test('resets a finished transaction', async () => {
    const { getState } = await launchAfterTrial();
    await getState().restore();

    getState().clearTransactionOutcome();

    expect(getState().transaction.status).toBe('idle');
  });

  test('keeps a transaction that is in progress', async () => {
    const { getState } = await launchAfterTrial();
    void getState().restore();

    getState().clearTransactionOutcome();

    expect(getState().transaction.status).toBe('restoring');
  });
});

describe('loadProducts', () => {
  test("provides the store's price and period", async () => {
    const { getState } = await launchAfterTrial();

    await getState().loadProducts();

    expect(getState().catalog).toMatchObject({
      status: 'ready',
      products: [{ displayPrice: '$19.99', period: { unit: 'year', count: 1 } }],
    });
  });

  test('reports an unreachable store', async () => {
    const { getState } = await launchAfterTrial('offline');

    await getState().loadProducts();

    expect(getState().catalog).toEqual({ status: 'offline' });
  });

  test('treats an empty product list as a refusal', async () => {
    const { billing, getState } = await launchAfterTrial();
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

    await getState().loadProducts();

    expect(getState().catalog).toEqual({ status: 'refused', message: null });
  });

  test('ignores a late failure after a successful retry', async () => {
    const { billing, getState } = await launchAfterTrial();
    const lateReply = createDeferred<Product[]>();
    jest.spyOn(billing, 'getProducts').mockReturnValueOnce(lateReply.promise);
    const firstRequest = getState().loadProducts();
    await getState().loadProducts();

    lateReply.reject(new BillingError('offline'));
    await firstRequest;

    expect(getState().catalog.status).toBe('ready');
  });
});
