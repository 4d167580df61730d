import { add } from 'date-fns';

import type { Subscription } from '@/domain/entitlement';
import type { NativeProduct, NativePurchase } from '@/modules/store-billing/src/storeBillingModule';
import { DAY_MS } from '@/utils/time';

import type { BillingPeriod, Product } from './billing';
import { SUBSCRIPTION_PRODUCTS } from './productConfig';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** How long a subscription is trusted when the store grants it past its expiry date. */
const GRACE_RECHECK_INTERVAL_MS = DAY_MS;

function parseBillingPeriod(duration: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new Error(`Unsupported billingPeriod=${duration}; expected a form like P1M.`);
  return { unit, count: Number(count) };
}

/** Returns the configured products that the store offers, in the configured order. */
export function convertProducts(nativeProducts: NativeProduct[]): Product[] {
  return SUBSCRIPTION_PRODUCTS.flatMap(({ id }) =>
    nativeProducts.filter((product) => product.id === id),
  ).map(({ billingPeriod, ...product }) => ({
    ...product,
    period: parseBillingPeriod(billingPeriod),
  }));
}

function getPeriodEnd(purchase: NativePurchase, period: BillingPeriod, now: number): number {
  const { state, expiresAt } = purchase;
  if (state === 'expired') return Math.min(expiresAt ?? now, now);
  // Google Play reports no expiry date.
  if (expiresAt === undefined) return add(now, { [`${period.unit}s`]: period.count }).getTime();
  return expiresAt > now ? expiresAt : now + GRACE_RECHECK_INTERVAL_MS;
}

/** Returns the subscription that ends last. Pending and suspended purchases grant nothing. */
export function selectSubscription(purchases: NativePurchase[], now: number): Subscription | null {
  const subscriptions = SUBSCRIPTION_PRODUCTS.flatMap(({ id, period }) =>
    purchases
      .filter(({ productId }) => productId === id)
      .filter(({ state }) => state === 'purchased' || state === 'expired')
      .map((purchase) => ({ productId: id, periodEndsAt: getPeriodEnd(purchase, period, now) })),
  );
  return subscriptions.sort((first, second) => second.periodEndsAt - first.periodEndsAt)[0] ?? null;
}
