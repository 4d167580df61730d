import { createFakeBilling } from '@/dev/billing.fake';
import { createFakeSecureStorage } from '@/dev/secureStorage.fake';
import { createEntitlementStore } from '@/stores/entitlementStore';
import { DAY_MS } from '@/utils/time';

export const FIRST_OPEN_AT = Date.UTC(2027, 0, 10);
export const PRODUCT_ID = 'duskwell.yearly';

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: Error) => void;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}

/** One device: its clock, store account and secure storage persist across `launchApp` calls. */
export function createEntitlementFixture() {
  let now = FIRST_OPEN_AT;
  const clock = { now: () => now };
  const billing = createFakeBilling(clock);
  const secureStorage = createFakeSecureStorage();

  return {
    billing,
    secureStorage,
    advanceDays(dayCount: number) {
      now += dayCount * DAY_MS;
    },
    /** Returns the `getState` function of a newly loaded store. */
    async launchApp(installFirstOpenAt = FIRST_OPEN_AT) {
      const { getState } = createEntitlementStore({ billing, secureStorage, clock });
      await getState().load(installFirstOpenAt);
      await flushPromises();
      return getState;
    },
  };
}
