import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function PaywallRoute(): ReactElement {
  return <Screen title="Paywall">{null}</Screen>;
}
