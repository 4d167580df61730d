import type { Entitlement, EntitlementStatus } from '@/domain/entitlement';
import type { Product } from '@/services/billing/billing';

export type StoreFailure =
  | { status: 'offline' }
  /** `message` is the store's own text, or null if it gave none. */
  | { status: 'refused'; message: string | null };

export type CatalogState =
  | { status: 'loading' }
  /** `products` has at least one element. */
  | { status: 'ready'; products: Product[] }
  | StoreFailure;

/** The progress or outcome of the last purchase or restore. A cancelled one returns to `idle`. */
export type TransactionState =
  | { status: 'idle' | 'purchasing' | 'restoring' }
  | { status: 'purchased' | 'restored' | 'pending' | 'nothingToRestore' }
  | StoreFailure;

export function isTransactionInProgress({ status }: TransactionState): boolean {
  return status === 'purchasing' || status === 'restoring';
}

export interface PurchaseActions {
  loadProducts(): Promise<void>;
  purchase(productId: string): Promise<void>;
  restore(): Promise<void>;
  /** Resets a finished `transaction` to `idle`, after its outcome has been shown. */
  clearTransactionOutcome(): void;
}

export interface EntitlementState extends PurchaseActions {
  /**
   * The status at the last action; `refresh` updates it synchronously. `unknown` permits playback:
   * it applies before `load`, and after the trial while neither the cache nor the store answers.
   */
  status: EntitlementStatus | 'unknown';
  trialDaysLeft: number;
  /** Null before `load`. */
  entitlement: Entitlement | null;
  /** The latest background check of the subscription. */
  storeCheck: 'idle' | 'checking' | 'failed';
  catalog: CatalogState;
  transaction: TransactionState;
  /** True while the last cache write has failed. Every store reply retries it. */
  hasWriteError: boolean;
  manageSubscriptionUrl: string;

  /** Reads the cache and starts a store check without waiting for it. Call once; never rejects. */
  load(installFirstOpenAt: number): Promise<void>;
  /** Checks the store, and retries a failed cache read. Never rejects. */
  refresh(): Promise<void>;
  /** Evaluated against the clock at the time of the call. */
  canStartPlayback(): boolean;
}
