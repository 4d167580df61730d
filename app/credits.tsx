import type { ReactElement } from 'react';

import { LegalPage } from '@/components/legal/LegalPage';
import { SoundCredits } from '@/components/legal/SoundCredits';

export default function CreditsRoute(): ReactElement {
  return (
    <LegalPage documentName="credits" icon="waveform">
      <SoundCredits />
    </LegalPage>
  );
}
