import type { ReactElement } from 'react';

import { PaywallLayout } from '@/components/subscription/PaywallLayout';
import { PaywallPitch } from '@/components/subscription/PaywallPitch';
import { PurchasePanel } from '@/components/subscription/PurchasePanel';
import { useCloseRoute } from '@/hooks/useCloseRoute';

export default function PaywallRoute(): ReactElement {
  const closeRoute = useCloseRoute();

  return (
    <PaywallLayout
      pitch={<PaywallPitch />}
      panel={<PurchasePanel onDone={closeRoute} />}
      onClose={closeRoute}
    />
  );
}
