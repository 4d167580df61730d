import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { usePlayback, usePreferences } from '@/hooks/useStores';

import { getSelectionName } from './selectionDisplay';

export function LastNightButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const playLastSelection = usePlayback((state) => state.playLastSelection);
  const name = usePreferences(
    ({ lastSelection }) => lastSelection && getSelectionName(lastSelection.selection),
  );

  return (
    <Button
      variant="secondary"
      label={t('player.sameAsLastNight')}
      caption={name ?? t('player.nothingPlayed')}
      disabled={name === null}
      onPress={() => playLastSelection()}
      style={style}
    />
  );
}
