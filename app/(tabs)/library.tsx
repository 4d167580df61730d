import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SoundLibrary } from '@/components/library/SoundLibrary';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Screen } from '@/components/ui/Screen';

export default function LibraryRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('library.title')}
      footer={<MiniPlayer />}
      scrollable={false}
      padded={false}
      wide
    >
      <SoundLibrary />
    </Screen>
  );
}
