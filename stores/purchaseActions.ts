import type { Subscription } from '@/domain/entitlement';
import { BillingError, type Billing } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';

import {
  isTransactionInProgress,
  type EntitlementState,
  type PurchaseActions,
  type StoreFailure,
  type TransactionState,
} from './entitlementState';

interface PurchaseContext {
  billing: Billing;
  clock: Clock;
  getState(): EntitlementState;
  setState(changes: Partial<EntitlementState>): void;
  /** Returns a number above every earlier one. */
  createSequenceNumber(): number;
  /** Records `subscription`, unless a reply with a higher `sequence` has been applied. */
  applyReply(sequence: number, subscription: Subscription | null): Promise<void>;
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

export function createPurchaseActions(context: PurchaseContext): PurchaseActions {
  const { applyReply, billing, clock, createSequenceNumber, getState, setState } = context;
  let lastCatalogRequestId = 0;

  async function runTransaction(
    status: 'purchasing' | 'restoring',
    requestOutcome: () => Promise<TransactionState>,
  ): Promise<void> {
    if (isTransactionInProgress(getState().transaction)) return;
    setState({ transaction: { status } });
    try {
      setState({ transaction: await requestOutcome() });
    } catch (error) {
      const isCancelled = error instanceof BillingError && error.reason === 'cancelled';
      setState({ transaction: isCancelled ? { status: 'idle' } : convertToFailure(error) });
    }
  }

  return {
    async loadProducts() {
      const requestId = ++lastCatalogRequestId;
      setState({ catalog: { status: 'loading' } });
      try {
        const products = await billing.getProducts();
        if (products.length === 0) throw new BillingError('refused');
        if (requestId === lastCatalogRequestId) {
          setState({ catalog: { status: 'ready', products } });
        }
      } catch (error) {
        if (requestId === lastCatalogRequestId) setState({ catalog: convertToFailure(error) });
      }
    },

    purchase: (productId) =>
      runTransaction('purchasing', async () => {
        const result = await billing.purchase(productId);
        // Numbered on completion: a check made while the store's sheet was open is older.
        if (result.status === 'purchased') {
          await applyReply(createSequenceNumber(), result.subscription);
        }
        return { status: result.status };
      }),

    restore: () =>
      runTransaction('restoring', async () => {
        const startSequence = createSequenceNumber();
        const subscription = await billing.restore();
        const isActive = subscription !== null && clock.now() < subscription.periodEndsAt;
        await applyReply(isActive ? createSequenceNumber() : startSequence, subscription);
        return { status: getState().status === 'active' ? 'restored' : 'nothingToRestore' };
      }),

    clearTransactionOutcome() {
      if (isTransactionInProgress(getState().transaction)) return;
      setState({ transaction: { status: 'idle' } });
    },
  };
}
