import type { Subscription } from '@/domain/entitlement';
import { BillingError, type Billing, type Product } from '@/services/billing/billing';
import { SUBSCRIPTION_PRODUCTS } from '@/services/billing/productConfig';
import type { Clock } from '@/services/clock/clock';
import { DAY_MS, SECOND_MS } from '@/utils/time';

/** What the store account owns. Only `restore` finds a `restorable` subscription. */
const ACCOUNT_MODES = ['trial', 'active', 'expired', 'restorable'] as const;
/** How the store responds. These modes keep what the account owns. */
const RESPONSE_MODES = ['slow', 'offline', 'refuse', 'pending', 'cancel'] as const;

export const FAKE_BILLING_MODES = [...ACCOUNT_MODES, ...RESPONSE_MODES];
export const FAKE_REFUSAL_MESSAGE = 'Your payment method was declined.';
const FAKE_SLOW_RESPONSE_MS = 5 * SECOND_MS;

type AccountMode = (typeof ACCOUNT_MODES)[number];
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  /** Also notifies `onChange` listeners. */
  setMode(mode: FakeBillingMode): void;
  getMode(): FakeBillingMode;
}

const PRODUCTS: Product[] = SUBSCRIPTION_PRODUCTS.map((product) => ({
  ...product,
  title: 'Duskwell, yearly',
  displayPrice: '$19.99',
}));

function isAccountMode(mode: FakeBillingMode): mode is AccountMode {
  return ACCOUNT_MODES.some((accountMode) => accountMode === mode);
}

export function createFakeBilling(clock: Clock): FakeBilling {
  let mode: FakeBillingMode = 'trial';
  let accountMode: AccountMode = 'trial';
  let ownedProductId = PRODUCTS[0]?.id ?? '';
  const listeners = new Set<() => void>();

  async function simulateRequest(): Promise<void> {
    if (mode === 'offline') throw new BillingError('offline');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, FAKE_SLOW_RESPONSE_MS));
  }

  async function simulateUserRequest(): Promise<void> {
    await simulateRequest();
    if (mode === 'refuse') throw new BillingError('refused', FAKE_REFUSAL_MESSAGE);
    if (mode === 'cancel') throw new BillingError('cancelled');
  }

  function createSubscription(remainingDays: number): Subscription {
    return { productId: ownedProductId, periodEndsAt: clock.now() + remainingDays * DAY_MS };
  }

  function activateSubscription(): Subscription {
    mode = 'active';
    accountMode = 'active';
    return createSubscription(30);
  }

  function getSubscription(): Subscription | null {
    if (accountMode === 'active') return createSubscription(30);
    return accountMode === 'expired' ? createSubscription(-1) : null;
  }

  return {
    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },
    async getEntitlement() {
      // Read before the delay, so that a slow reply can be stale like a real one.
      const subscription = getSubscription();
      await simulateRequest();
      return subscription;
    },
    async purchase(productId) {
      await simulateUserRequest();
      if (mode === 'pending') return { status: 'pending' };
      ownedProductId = productId;
      return { status: 'purchased', subscription: activateSubscription() };
    },
    async restore() {
      await simulateUserRequest();
      return accountMode === 'restorable' ? activateSubscription() : getSubscription();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getManageSubscriptionUrl: () => 'https://store.example/subscriptions',
    setMode(nextMode) {
      mode = nextMode;
      if (isAccountMode(nextMode)) accountMode = nextMode;
      listeners.forEach((listener) => listener());
    },
    getMode: () => mode,
  };
}
