import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import type { Sound } from '@/domain/sound';
import { usePlayback } from '@/hooks/useStores';

import type { PreviewControls } from './usePreview';

export const ROW_BUTTON_SIZE = 38;
const PROGRESS_INTERVAL_MS = 100;

interface PreviewButtonProps {
  sound: Sound;
  preview: PreviewControls;
}

export function PreviewButton({ sound, preview }: PreviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = sound;
  const isPreviewing = usePlayback((state) => state.previewSoundId === id);
  return (
    <View>
      <IconButton
        icon={isPreviewing ? 'stop' : 'headphones'}
        label={t(isPreviewing ? 'library.row.stopPreview' : 'library.row.preview', { name })}
        variant="glass"
        size={ROW_BUTTON_SIZE}
        onPress={() => preview.togglePreview(id)}
      />
      {isPreviewing && <PreviewRing getProgress={preview.getProgress} />}
    </View>
  );
}

function PreviewRing({ getProgress }: Pick<PreviewControls, 'getProgress'>): ReactElement {
  const [progress, setProgress] = useState(getProgress);

  useEffect(() => {
    const interval = setInterval(() => setProgress(getProgress()), PROGRESS_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getProgress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <ProgressRing progress={progress} size={ROW_BUTTON_SIZE} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
