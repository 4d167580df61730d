import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function NowPlayingRoute(): ReactElement {
  return <Screen title="NowPlaying">{null}</Screen>;
}
