import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
