import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function LibraryRoute(): ReactElement {
  return <Screen title="Library">{null}</Screen>;
}
