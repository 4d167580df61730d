import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MixerContent } from '@/components/mixer/MixerContent';
import { MixerPlayButton } from '@/components/mixer/MixerPlayButton';
import { Screen } from '@/components/ui/Screen';

export default function MixerRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('mixer.title')}
      trailing={<MixerPlayButton />}
      scrollable={false}
      padded={false}
      wide
    >
      <MixerContent />
    </Screen>
  );
}
