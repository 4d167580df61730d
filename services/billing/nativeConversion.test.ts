import type { NativePurchase } from '@/modules/store-billing/src/storeBillingModule';
import { DAY_MS } from '@/utils/time';

import { convertProducts, selectSubscription } from './nativeConversion';

const NOW = Date.UTC(2027, 0, 10);
const PRODUCT = { id: 'duskwell.yearly', title: 'Duskwell', displayPrice: '19,99 €' };

function getPeriodEnd(purchase: Omit<NativePurchase, 'productId'>) {
  return selectSubscription([{ productId: PRODUCT.id, ...purchase }], NOW)?.periodEndsAt;
}

describe('convertProducts', () => {
  test.each([
    ['P1Y', { unit: 'year', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P14D', { unit: 'day', count: 14 }],
  ])('parses the period %s', (billingPeriod, period) => {
    expect(convertProducts([{ ...PRODUCT, billingPeriod }])).toEqual([{ ...PRODUCT, period }]);
  });

  test('rejects an unsupported period', () => {
    expect(() => convertProducts([{ ...PRODUCT, billingPeriod: 'P1' }])).toThrow(
      'billingPeriod=P1',
    );
  });
});

describe('selectSubscription', () => {
  test("uses the App Store's expiry date", () => {
    expect(getPeriodEnd({ state: 'purchased', expiresAt: NOW + 5 })).toBe(NOW + 5);
  });

  test('trusts a Google Play purchase for one billing period', () => {
    expect(getPeriodEnd({ state: 'purchased' })).toBe(Date.UTC(2028, 0, 10));
  });

  test('trusts a purchase that is granted past its expiry date for one day', () => {
    expect(getPeriodEnd({ state: 'purchased', expiresAt: NOW - 5 })).toBe(NOW + DAY_MS);
  });

  test('keeps an expired purchase expired when the clock was set back', () => {
    expect(getPeriodEnd({ state: 'expired', expiresAt: NOW + DAY_MS })).toBe(NOW);
  });

  test.each(['pending', 'suspended'] as const)('grants nothing for a %s purchase', (state) => {
    expect(selectSubscription([{ productId: PRODUCT.id, state }], NOW)).toBeNull();
  });

  test('grants nothing for an unknown product', () => {
    expect(selectSubscription([{ productId: 'other', state: 'purchased' }], NOW)).toBeNull();
  });

  test('selects the purchase that ends last', () => {
    const purchases: NativePurchase[] = [
      { productId: PRODUCT.id, state: 'expired', expiresAt: NOW - 5 },
      { productId: PRODUCT.id, state: 'purchased', expiresAt: NOW + 5 },
    ];
    expect(selectSubscription(purchases, NOW)?.periodEndsAt).toBe(NOW + 5);
  });
});
