import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { playLightHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import type { Sound } from '@/domain/sound';
import { usePlayback } from '@/hooks/useStores';
import { getDraftLayers } from '@/stores/playback/playbackState';
import { colors, sizes, spacing } from '@/theme';

export const HANDLE_WIDTH = sizes.touchTarget;

/** Change in index per accessibility action name or keyboard key. */
const INDEX_DELTAS: Partial<Record<string, number>> = {
  moveUp: -1,
  moveDown: 1,
  ArrowUp: -1,
  ArrowDown: 1,
};

interface ReorderHandleProps {
  sound: Sound;
  index: number;
  onDragStart: () => void;
}

export function ReorderHandle({ sound, index, onDragStart }: ReorderHandleProps): ReactElement {
  const { t } = useTranslation();
  const layerCount = usePlayback((state) => getDraftLayers(state).length);
  const moveLayer = usePlayback((state) => state.moveLayer);

  function getTargetIndex(inputName: string): number | null {
    const targetIndex = index + (INDEX_DELTAS[inputName] ?? 0);
    const isValid = targetIndex !== index && targetIndex >= 0 && targetIndex < layerCount;
    return isValid ? targetIndex : null;
  }

  function describePosition(layerIndex: number): string {
    return t('mixer.layer.position', { position: layerIndex + 1, layerCount });
  }

  function stepLayer(inputName: string): void {
    const targetIndex = getTargetIndex(inputName);
    if (targetIndex === null) return;
    moveLayer(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(describePosition(targetIndex));
  }

  const accessibilityActions = (['moveUp', 'moveDown'] as const)
    .filter((name) => getTargetIndex(name) !== null)
    .map((name) => ({ name, label: t(`mixer.layer.${name}`) }));

  return (
    <AppPressable
      aria-label={t('mixer.layer.reorder', { name: sound.name })}
      accessibilityHint={describePosition(index)}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={(event) => stepLayer(event.nativeEvent.actionName)}
      onKeyDown={(event) => stepLayer(event.nativeEvent.key)}
      disabled={layerCount === 1}
      onPressIn={() => {
        playLightHaptic();
        onDragStart();
      }}
      style={styles.handle}
    >
      <Icon name="drag-vertical" size={22} color={colors.textMuted} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: HANDLE_WIDTH, alignItems: 'center', paddingTop: spacing.lg + spacing.xxs },
});
