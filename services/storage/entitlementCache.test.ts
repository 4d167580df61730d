import { createFakeSecureStorage } from '@/dev/secureStorage.fake';
import { createTrialEntitlement } from '@/domain/entitlement';
import { flushPromises } from '@/tests/support/entitlementFixture';

import { createEntitlementCache } from './entitlementCache';

test('a slow write does not overwrite a later write', async () => {
  const backingStorage = createFakeSecureStorage();
  const storage = createFakeSecureStorage(backingStorage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await flushPromises();
    await backingStorage.setItem(key, value);
  });
  const cache = createEntitlementCache(storage);
  const expected = createTrialEntitlement(2);

  await Promise.all([cache.write(createTrialEntitlement(1)), cache.write(expected)]);

  expect(await cache.read()).toEqual(expected);
});

test('a period end with a fraction of a millisecond, as StoreKit reports it, is valid', async () => {
  const cache = createEntitlementCache(createFakeSecureStorage());
  const expected = { ...createTrialEntitlement(0), periodEndsAt: 1830000000000.25 };

  await cache.write(expected);

  expect(await cache.read()).toEqual(expected);
});

test('a period end outside the range of Date is invalid', async () => {
  const cache = createEntitlementCache(createFakeSecureStorage());

  await cache.write({ ...createTrialEntitlement(0), periodEndsAt: 1e16 });

  expect(await cache.read()).toBeNull();
});
