import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function MixerRoute(): ReactElement {
  return <Screen title="Mixer">{null}</Screen>;
}
