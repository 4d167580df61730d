import { useEntitlement } from '@/hooks/useStores';

type SubscriptionStage = 'trial' | 'trialEnded' | 'active' | 'lapsed' | 'unknown';

/** The entitlement status, with `expired` split by whether a subscription or the trial ended. */
export function useSubscriptionStage(): SubscriptionStage {
  return useEntitlement(({ status, entitlement }) => {
    if (status !== 'expired') return status;
    return entitlement?.productId ? 'lapsed' : 'trialEnded';
  });
}
