import type { Subscription } from '@/domain/entitlement';
import { BillingError } from '@/services/billing/billing';
import {
  createDeferred,
  createEntitlementFixture,
  FIRST_OPEN_AT,
  flushPromises,
} from '@/tests/support/entitlementFixture';
import { DAY_MS } from '@/utils/time';

describe('trial', () => {
  test('a fresh install has 7 days without reaching the store', async () => {
    const { billing, launchApp } = createEntitlementFixture();
    billing.setMode('offline');

    const getState = await launchApp();

    expect(getState()).toMatchObject({ status: 'trial', trialDaysLeft: 7, storeCheck: 'failed' });
    expect(getState().canStartPlayback()).toBe(true);
  });

  test('canStartPlayback follows the clock without a refresh', async () => {
    const { advanceDays, launchApp } = createEntitlementFixture();
    const getState = await launchApp();

    advanceDays(7);

    expect(getState().canStartPlayback()).toBe(false);
  });

  test('refresh updates the days left synchronously', async () => {
    const { advanceDays, launchApp } = createEntitlementFixture();
    const getState = await launchApp();
    advanceDays(2);

    void getState().refresh();

    expect(getState().trialDaysLeft).toBe(5);
  });

  test('a reset first-open time does not restart the trial', async () => {
    const { advanceDays, launchApp } = createEntitlementFixture();
    await launchApp();
    advanceDays(8);

    const getState = await launchApp(FIRST_OPEN_AT + 8 * DAY_MS);

    expect(getState().status).toBe('expired');
  });
});

describe('store checks', () => {
  test('load resolves while the store has not replied', async () => {
    const { billing, launchApp } = createEntitlementFixture();
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(createDeferred<null>().promise);

    const getState = await launchApp();

    expect(getState()).toMatchObject({ status: 'trial', storeCheck: 'checking' });
  });

  test('a slow store keeps the last status', async () => {
    const { advanceDays, billing, launchApp } = createEntitlementFixture();
    billing.setMode('active');
    await launchApp();
    advanceDays(10);
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(createDeferred<null>().promise);

    const getState = await launchApp();

    expect(getState()).toMatchObject({ status: 'active', storeCheck: 'checking' });
  });

  test.each([
    [29, 'active'],
    [30, 'expired'],
  ])('offline on day %d of a 30-day period the status is %s', async (dayCount, expected) => {
    const { advanceDays, billing, launchApp } = createEntitlementFixture();
    billing.setMode('active');
    await launchApp();
    billing.setMode('offline');
    await flushPromises();
    advanceDays(dayCount);

    const getState = await launchApp();

    expect(getState().status).toBe(expected);
  });

  test('a change event from the store updates the status', async () => {
    const { billing, launchApp } = createEntitlementFixture();
    billing.setMode('active');
    const getState = await launchApp();

    billing.setMode('expired');
    await flushPromises();

    expect(getState().status).toBe('expired');
  });

  test('refresh extends a renewed subscription', async () => {
    const { advanceDays, billing, launchApp } = createEntitlementFixture();
    billing.setMode('active');
    const getState = await launchApp();
    advanceDays(31);

    await getState().refresh();

    expect(getState()).toMatchObject({ status: 'active', storeCheck: 'idle' });
  });

  test('a late reply does not overwrite a newer one', async () => {
    const { billing, launchApp } = createEntitlementFixture();
    const lateReply = createDeferred<Subscription | null>();
    jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(lateReply.promise);
    billing.setMode('active');
    const getState = await launchApp();
    await getState().refresh();

    lateReply.resolve(null);
    await flushPromises();

    expect(getState().status).toBe('active');
  });

  test('a late failure does not mark a newer check as failed', async () => {
    const { billing, launchApp } = createEntitlementFixture();
    const lateReply = createDeferred<null>();
    jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(lateReply.promise);
    const getState = await launchApp();
    await getState().refresh();

    lateReply.reject(new BillingError('offline'));
    await flushPromises();

    expect(getState().storeCheck).toBe('idle');
  });
});
