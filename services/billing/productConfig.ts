import type { BillingPeriod } from './billing';

interface ProductConfig {
  /** The same in App Store Connect and the Play Console. */
  id: string;
  /** Must match the store's period: Google Play gives the app no expiry date. */
  period: BillingPeriod;
}

export const SUBSCRIPTION_PRODUCTS: readonly ProductConfig[] = [
  { id: 'duskwell.yearly', period: { unit: 'year', count: 1 } },
];
