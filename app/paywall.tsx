import type { ReactElement } from 'react';

import { PaywallLayout } from '@/components/subscription/PaywallLayout';
import { PaywallPitch } from '@/components/subscription/PaywallPitch';
import { PurchasePanel } from '@/components/subscription/PurchasePanel';
import { useStoreQuery } from '@/components/subscription/useStoreQuery';
import { useCloseRoute } from '@/hooks/useCloseRoute';

export default function PaywallRoute(): ReactElement {
  const closeRoute = useCloseRoute();
  const queryStore = useStoreQuery();

  return (
    <PaywallLayout
      pitch={<PaywallPitch />}
      panel={<PurchasePanel onRetry={queryStore} onDone={closeRoute} />}
      onClose={closeRoute}
    />
  );
}
