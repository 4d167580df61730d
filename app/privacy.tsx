import type { ReactElement } from 'react';

import { LegalPage } from '@/components/legal/LegalPage';

export default function PrivacyRoute(): ReactElement {
  return <LegalPage documentName="privacy" icon="shield-lock-outline" />;
}
