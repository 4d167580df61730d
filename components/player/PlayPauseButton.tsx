import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePlayback } from '@/hooks/useStores';
import { isSounding } from '@/stores/playback/playbackState';

export function PlayPauseButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const action = usePlayback(isSounding) ? 'pause' : 'play';
  const runAction = usePlayback((state) => state[action]);

  return (
    <IconButton
      icon={action}
      label={t(`player.${action}`)}
      variant="primary"
      size={size}
      iconSize={Math.round(size * 0.56)}
      onPress={() => runAction()}
    />
  );
}
