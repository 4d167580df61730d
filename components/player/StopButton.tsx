import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePlayback } from '@/hooks/useStores';

export function StopButton(): ReactElement {
  const { t } = useTranslation();
  const requestStop = usePlayback((state) => state.requestStop);

  return (
    <IconButton
      icon="stop"
      label={t('player.stop')}
      variant="glass"
      size={40}
      onPress={() => requestStop()}
    />
  );
}
