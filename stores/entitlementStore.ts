import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applySubscription,
  createTrialEntitlement,
  getEntitlementStatus,
  getTrialDaysLeft,
  mergeCachedEntitlement,
  type Entitlement,
  type Subscription,
} from '@/domain/entitlement';
import { BillingError, type Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import { createEntitlementCache } from '@/services/storage/entitlementCache';
import type { SecureStorage } from '@/services/storage/secureStorage';

import type { EntitlementState, StoreFailure, TransactionState } from './entitlementState';

export type EntitlementStore = StoreApi<EntitlementState>;

interface EntitlementDependencies {
  billing: Billing;
  secureStorage: SecureStorage;
  clock: Clock;
}

function convertToFailure(error: unknown): StoreFailure {
  if (!(error instanceof BillingError)) {
    console.warn('A billing call failed with an unexpected error.', error);
    return { status: 'refused', message: null };
  }
  return error.reason === 'offline'
    ? { status: 'offline' }
    : { status: 'refused', message: error.storeMessage };
}

function isInProgress({ status }: TransactionState): boolean {
  return status === 'purchasing' || status === 'restoring';
}

export function createEntitlementStore({
  billing,
  secureStorage,
  clock,
}: EntitlementDependencies): EntitlementStore {
  const cache = createEntitlementCache(secureStorage);
  let isCacheRead = false;
  // A reply applies only if its sequence number is above that of the last applied reply.
  let lastSequence = 0;
  let appliedSequence = 0;
  let lastCheckId = 0;
  let lastCatalogRequestId = 0;

  return createStore<EntitlementState>((set, get) => {
    function getStatus(entitlement: Entitlement | null): EntitlementState['status'] {
      if (!entitlement) return 'unknown';
      const status = getEntitlementStatus(entitlement, clock.now());
      // The unread cache may hold a subscription.
      const isUnconfirmed = !isCacheRead && entitlement.lastCheckedAt === null;
      return status === 'expired' && isUnconfirmed ? 'unknown' : status;
    }

    function publishEntitlement(entitlement: Entitlement | null): void {
      const status = getStatus(entitlement);
      const trialDaysLeft =
        entitlement && status === 'trial' ? getTrialDaysLeft(entitlement, clock.now()) : 0;
      set({ entitlement, status, trialDaysLeft });
      if (status === 'active' && get().transaction.status === 'pending') {
        set({ transaction: { status: 'purchased' } });
      }
    }

    async function writeCache(): Promise<void> {
      const { entitlement } = get();
      if (!entitlement || !isCacheRead) return;
      try {
        await cache.write(entitlement);
        set({ hasWriteError: false });
      } catch {
        set({ hasWriteError: true });
      }
    }

    async function readCache(): Promise<void> {
      let cached: Entitlement | null;
      try {
        cached = await cache.read();
      } catch (error) {
        console.warn('The entitlement cache is unreadable; the next refresh retries.', error);
        return;
      }
      const current = get().entitlement;
      if (!current || isCacheRead) return;
      isCacheRead = true;
      publishEntitlement(cached ? mergeCachedEntitlement(current, cached, clock.now()) : current);
      await writeCache();
    }

    async function applyReply(sequence: number, subscription: Subscription | null): Promise<void> {
      const { entitlement } = get();
      if (!entitlement || sequence < appliedSequence) return;
      appliedSequence = sequence;
      publishEntitlement(applySubscription(entitlement, subscription, clock.now()));
      await writeCache();
    }

    async function checkStore(): Promise<void> {
      const sequence = ++lastSequence;
      const checkId = ++lastCheckId;
      set({ storeCheck: 'checking' });
      try {
        await applyReply(sequence, await billing.getEntitlement());
        if (checkId === lastCheckId) set({ storeCheck: 'idle' });
      } catch {
        if (checkId === lastCheckId) set({ storeCheck: 'failed' });
      }
    }

    async function runTransaction(
      status: 'purchasing' | 'restoring',
      requestOutcome: () => Promise<TransactionState>,
    ): Promise<void> {
      if (isInProgress(get().transaction)) return;
      set({ transaction: { status } });
      try {
        set({ transaction: await requestOutcome() });
      } catch (error) {
        const isCancelled = error instanceof BillingError && error.reason === 'cancelled';
        set({ transaction: isCancelled ? { status: 'idle' } : convertToFailure(error) });
      }
    }

    return {
      status: 'unknown',
      trialDaysLeft: 0,
      entitlement: null,
      storeCheck: 'idle',
      catalog: { status: 'loading' },
      transaction: { status: 'idle' },
      hasWriteError: false,
      manageSubscriptionUrl: billing.getManageSubscriptionUrl(),

      async load(installFirstOpenAt) {
        publishEntitlement(createTrialEntitlement(installFirstOpenAt));
        await readCache();
        billing.onChange(() => void checkStore());
        void checkStore();
      },

      async refresh() {
        publishEntitlement(get().entitlement);
        if (!isCacheRead) await readCache();
        await checkStore();
      },

      canStartPlayback: () => getStatus(get().entitlement) !== 'expired',

      async loadProducts() {
        const requestId = ++lastCatalogRequestId;
        set({ catalog: { status: 'loading' } });
        try {
          const products = await billing.getProducts();
          if (products.length === 0) throw new BillingError('refused');
          if (requestId === lastCatalogRequestId) set({ catalog: { status: 'ready', products } });
        } catch (error) {
          if (requestId === lastCatalogRequestId) set({ catalog: convertToFailure(error) });
        }
      },

      purchase: (productId) =>
        runTransaction('purchasing', async () => {
          const result = await billing.purchase(productId);
          // Numbered on completion: a check made while the store's sheet was open is older.
          if (result.status === 'purchased') await applyReply(++lastSequence, result.subscription);
          return { status: result.status };
        }),

      restore: () =>
        runTransaction('restoring', async () => {
          const startSequence = ++lastSequence;
          const subscription = await billing.restore();
          const isActive = subscription !== null && clock.now() < subscription.periodEndsAt;
          await applyReply(isActive ? ++lastSequence : startSequence, subscription);
          return { status: get().status === 'active' ? 'restored' : 'nothingToRestore' };
        }),

      clearTransactionOutcome() {
        if (!isInProgress(get().transaction)) set({ transaction: { status: 'idle' } });
      },
    };
  });
}
