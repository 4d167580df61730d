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
