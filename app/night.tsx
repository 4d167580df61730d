import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function NightRoute(): ReactElement {
  return <Screen title="Night">{null}</Screen>;
}
