import type { ReactElement } from 'react';

import { LegalPage } from '@/components/legal/LegalPage';

export default function TermsRoute(): ReactElement {
  return <LegalPage documentName="terms" icon="file-document-outline" />;
}
