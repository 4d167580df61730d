import type { Subscription } from '@/domain/entitlement';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Product {
  id: string;
  /** Localized by the store. */
  title: string;
  /** Localized by the store, with the currency symbol. */
  displayPrice: string;
  period: BillingPeriod;
}

export type PurchaseResult =
  | { status: 'purchased'; subscription: Subscription }
  /** Awaiting approval or payment; `onChange` reports the completion. */
  | { status: 'pending' };

export class BillingError extends Error {
  constructor(
    readonly reason: 'cancelled' | 'offline' | 'refused',
    /** The store's own explanation, or null if it gave none. */
    readonly storeMessage: string | null = null,
  ) {
    super(`The store request failed: reason=${reason}, storeMessage=${storeMessage}.`);
    this.name = 'BillingError';
  }
}

/** The platform's store. Every failure that the store reports is a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Never prompts. Resolves to null if the store knows of no subscription. */
  getEntitlement(): Promise<Subscription | null>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for the store account, so only the user's Restore action calls it. */
  restore(): Promise<Subscription | null>;
  /**
   * Calls `listener` when `getEntitlement` may have a new result. Expiry emits no event.
   * Returns a function that unsubscribes.
   */
  onChange(listener: () => void): () => void;
  /** The store page on which the user changes or cancels the subscription. */
  getManageSubscriptionUrl(): string;
}
