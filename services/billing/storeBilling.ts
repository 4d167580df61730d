import { Platform } from 'react-native';

import type { Subscription } from '@/domain/entitlement';
import {
  requireStoreBillingModule,
  type NativePurchase,
  type NativeResult,
} from '@/modules/store-billing/src/storeBillingModule';
import type { Clock } from '@/services/clock/clock';

import { BillingError, type Billing } from './billing';
import { convertProducts, selectSubscription } from './nativeConversion';
import { SUBSCRIPTION_PRODUCTS } from './productConfig';

const PRODUCT_IDS = SUBSCRIPTION_PRODUCTS.map(({ id }) => id);
const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function unwrapResult<Value>(result: NativeResult<Value>): Value {
  if ('value' in result) return result.value;
  const { reason, message } = result.failure;
  throw new BillingError(reason === 'alreadyOwned' ? 'refused' : reason, message || null);
}

export function createStoreBilling(clock: Clock): Billing {
  const store = requireStoreBillingModule();

  /** Google Play refunds a purchase that stays unacknowledged for 3 days, so every query retries. */
  async function acknowledgePurchases(purchases: NativePurchase[]): Promise<void> {
    for (const { state, unacknowledgedToken } of purchases) {
      if (state === 'purchased' && unacknowledgedToken) {
        unwrapResult(await store.acknowledge(unacknowledgedToken));
      }
    }
  }

  /** Access does not wait for the acknowledgement, which needs the network. */
  function acceptPurchases(purchases: NativePurchase[]): Subscription | null {
    acknowledgePurchases(purchases).catch((error: unknown) => {
      console.warn('Purchase acknowledgement failed; the next query retries it.', error);
    });
    return selectSubscription(purchases, clock.now());
  }

  async function getEntitlement(): Promise<Subscription | null> {
    return acceptPurchases(unwrapResult(await store.getPurchases(PRODUCT_IDS)));
  }

  return {
    getEntitlement,

    async getProducts() {
      return convertProducts(unwrapResult(await store.getProducts(PRODUCT_IDS)));
    },

    async purchase(productId) {
      const result = await store.purchase(productId);
      const isAlreadyOwned = 'failure' in result && result.failure.reason === 'alreadyOwned';
      const purchases = unwrapResult(
        isAlreadyOwned ? await store.getPurchases(PRODUCT_IDS) : result,
      );
      const subscription = acceptPurchases(purchases);
      if (subscription) return { status: 'purchased', subscription };
      if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
      throw new BillingError('refused', ('failure' in result && result.failure.message) || null);
    },

    async restore() {
      // Google Play has no restore step: its query already covers the signed-in account.
      if (Platform.OS === 'ios') unwrapResult(await store.syncAccount());
      return getEntitlement();
    },

    onChange(listener) {
      const subscription = store.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },

    getManageSubscriptionUrl: () =>
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
  };
}
