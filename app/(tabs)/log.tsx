import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogContent } from '@/components/log/LogContent';
import { UnreadableLog } from '@/components/log/UnreadableLog';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Screen } from '@/components/ui/Screen';
import { useSessionLog } from '@/hooks/useStores';

export default function LogRoute(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useSessionLog((state) => state.isLoaded);

  return (
    <Screen
      wide
      title={t('log.title')}
      subtitle={t('log.caption')}
      scrollable={false}
      padded={false}
      footer={<MiniPlayer />}
    >
      {isLoaded ? <LogContent /> : <UnreadableLog />}
    </Screen>
  );
}
