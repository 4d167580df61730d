import { clamp } from '@/utils/math';
import { DAY_MS } from '@/utils/time';

const TRIAL_DAYS = 7;

export type EntitlementStatus = 'trial' | 'active' | 'expired';

/** Times are epoch milliseconds. */
export interface Entitlement {
  /** The status when the record was last updated; `getEntitlementStatus` gives the current one. */
  status: EntitlementStatus;
  trialEndsAt: number;
  /** The last subscription, kept after it lapses, when Google Play stops reporting it. */
  productId: string | null;
  /** Null while the store reports no subscription. */
  periodEndsAt: number | null;
  /** The last reply from the store, or null before the first. */
  lastCheckedAt: number | null;
}

/** A subscription known to the store. It has lapsed if `periodEndsAt` is in the past. */
export interface Subscription {
  productId: string;
  periodEndsAt: number;
}

/** A subscription supersedes the trial, so a former subscriber gets no second trial. */
export function getEntitlementStatus(entitlement: Entitlement, now: number): EntitlementStatus {
  if (entitlement.periodEndsAt !== null) {
    return now < entitlement.periodEndsAt ? 'active' : 'expired';
  }
  return now < entitlement.trialEndsAt ? 'trial' : 'expired';
}

/** Rounds up, and stays within 0 to `TRIAL_DAYS` even if the clock was set back. */
export function getTrialDaysLeft(entitlement: Entitlement, now: number): number {
  return clamp(Math.ceil((entitlement.trialEndsAt - now) / DAY_MS), 0, TRIAL_DAYS);
}

function updateStatus(entitlement: Entitlement, now: number): Entitlement {
  return { ...entitlement, status: getEntitlementStatus(entitlement, now) };
}

export function createTrialEntitlement(firstOpenAt: number): Entitlement {
  return {
    status: 'trial',
    trialEndsAt: firstOpenAt + TRIAL_DAYS * DAY_MS,
    productId: null,
    periodEndsAt: null,
    lastCheckedAt: null,
  };
}

/** Records the store's reply. A null `subscription` means that the store knows of none. */
export function applySubscription(
  entitlement: Entitlement,
  subscription: Subscription | null,
  now: number,
): Entitlement {
  return updateStatus(
    {
      ...entitlement,
      productId: subscription?.productId ?? entitlement.productId,
      periodEndsAt: subscription?.periodEndsAt ?? null,
      lastCheckedAt: now,
    },
    now,
  );
}

/** The earlier trial wins. The cached subscription applies unless the store has replied since launch. */
export function mergeCachedEntitlement(
  current: Entitlement,
  cached: Entitlement,
  now: number,
): Entitlement {
  const newest = current.lastCheckedAt === null ? cached : current;
  const trialEndsAt = Math.min(current.trialEndsAt, cached.trialEndsAt);
  return updateStatus({ ...newest, trialEndsAt }, now);
}
