import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function LogRoute(): ReactElement {
  return <Screen title="Log">{null}</Screen>;
}
