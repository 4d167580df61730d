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
import type { Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import { createEntitlementCache } from '@/services/storage/entitlementCache';
import type { SecureStorage } from '@/services/storage/secureStorage';

import type { EntitlementState } from './entitlementState';
import { createPurchaseActions } from './purchaseActions';

export type EntitlementStore = StoreApi<EntitlementState>;

interface EntitlementDependencies {
  billing: Billing;
  secureStorage: SecureStorage;
  clock: Clock;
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
  let lastCheckSequence = 0;

  function createSequenceNumber(): number {
    lastSequence += 1;
    return lastSequence;
  }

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
      const sequence = createSequenceNumber();
      lastCheckSequence = sequence;
      set({ storeCheck: 'checking' });
      try {
        await applyReply(sequence, await billing.getEntitlement());
        if (sequence === lastCheckSequence) set({ storeCheck: 'idle' });
      } catch {
        if (sequence === lastCheckSequence) set({ storeCheck: 'failed' });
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

      ...createPurchaseActions({
        billing,
        clock,
        getState: get,
        setState: set,
        createSequenceNumber,
        applyReply,
      }),
    };
  });
}
