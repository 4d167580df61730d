import { ENTITLEMENT_BACKUP_KEY, ENTITLEMENT_KEY } from '@/services/storage/entitlementCache';
import { createEntitlementFixture, FIRST_OPEN_AT } from '@/tests/support/entitlementFixture';
import { DAY_MS } from '@/utils/time';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('a failed read', () => {
  test('does not end or restart the trial', async () => {
    const { advanceDays, launchApp, secureStorage } = createEntitlementFixture();
    await launchApp();
    advanceDays(3);
    secureStorage.setReadsFailing(true);

    const getState = await launchApp();

    expect(getState()).toMatchObject({ status: 'trial', trialDaysLeft: 4 });
  });

  test('does not block playback after the trial while the store is unreachable', async () => {
    const { advanceDays, billing, launchApp, secureStorage } = createEntitlementFixture();
    advanceDays(10);
    billing.setMode('offline');
    secureStorage.setReadsFailing(true);

    const getState = await launchApp();

    expect(getState().status).toBe('unknown');
    expect(getState().canStartPlayback()).toBe(true);
  });

  test('does not extend an ended trial once the store reports no subscription', async () => {
    const { advanceDays, launchApp, secureStorage } = createEntitlementFixture();
    advanceDays(10);
    secureStorage.setReadsFailing(true);

    const getState = await launchApp();

    expect(getState().status).toBe('expired');
  });

  test('is never followed by a write', async () => {
    const { launchApp, secureStorage } = createEntitlementFixture();
    secureStorage.setReadsFailing(true);
    const setItem = jest.spyOn(secureStorage, 'setItem');

    const getState = await launchApp();
    await getState().refresh();

    expect(setItem).not.toHaveBeenCalled();
  });

  test('is retried by refresh, which recovers the cached trial', async () => {
    const { advanceDays, launchApp, secureStorage } = createEntitlementFixture();
    await launchApp();
    advanceDays(5);
    secureStorage.setReadsFailing(true);
    const getState = await launchApp(FIRST_OPEN_AT + 5 * DAY_MS);
    secureStorage.setReadsFailing(false);

    await getState().refresh();

    expect(getState().trialDaysLeft).toBe(2);
  });
});

describe('an invalid record', () => {
  test.each([
    ['malformed JSON', '{"version":'],
    ['an unknown version', '{"version":2,"data":{}}'],
    ['a wrong field type', '{"version":1,"data":{"status":"active","trialEndsAt":"never"}}'],
  ])('with %s is kept under the backup key', async (_description, text) => {
    const { launchApp, secureStorage } = createEntitlementFixture();
    await secureStorage.setItem(ENTITLEMENT_KEY, text);

    await launchApp();

    expect(await secureStorage.getItem(ENTITLEMENT_BACKUP_KEY)).toBe(text);
  });

  test('does not restart the trial', async () => {
    const { advanceDays, launchApp, secureStorage } = createEntitlementFixture();
    await secureStorage.setItem(ENTITLEMENT_KEY, 'invalid');
    advanceDays(3);

    const getState = await launchApp();

    expect(getState().trialDaysLeft).toBe(4);
  });

  test('is not overwritten when its backup fails', async () => {
    const { launchApp, secureStorage } = createEntitlementFixture();
    await secureStorage.setItem(ENTITLEMENT_KEY, 'invalid');
    jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Write failed.'));

    await launchApp();

    expect(await secureStorage.getItem(ENTITLEMENT_KEY)).toBe('invalid');
  });
});

describe('a failed write', () => {
  test('is reported and keeps the status', async () => {
    const { billing, launchApp, secureStorage } = createEntitlementFixture();
    billing.setMode('active');
    secureStorage.setWritesFailing(true);

    const getState = await launchApp();

    expect(getState()).toMatchObject({ status: 'active', hasWriteError: true });
  });

  test('is retried by the next store reply', async () => {
    const { launchApp, secureStorage } = createEntitlementFixture();
    secureStorage.setWritesFailing(true);
    const getState = await launchApp();
    secureStorage.setWritesFailing(false);

    await getState().refresh();

    expect(getState().hasWriteError).toBe(false);
    expect(await secureStorage.getItem(ENTITLEMENT_KEY)).not.toBeNull();
  });
});
