import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SceneId } from '@/components/scenes/sceneId';
import { SceneThumbnail } from '@/components/scenes/SceneThumbnail';
import { AppPressable, type AppPressableProps } from '@/components/ui/AppPressable';
import { colors, radii } from '@/theme';

interface ArtworkCardProps extends Omit<AppPressableProps, 'children'> {
  /** Without a scene, the card is plain. */
  sceneId?: SceneId;
  isHighlighted: boolean;
  children: ReactElement;
}

export function ArtworkCard({
  sceneId,
  isHighlighted,
  style,
  children,
  ...pressableProps
}: ArtworkCardProps): ReactElement {
  // A scene has many shapes, so it is drawn after the screen has appeared.
  const deferredSceneId = useDeferredValue<SceneId | null>(sceneId ?? null, null);

  return (
    <AppPressable style={[styles.card, style]} {...pressableProps}>
      {deferredSceneId && <SceneThumbnail sceneId={deferredSceneId} />}
      {children}
      <View style={[StyleSheet.absoluteFill, styles.border, isHighlighted && styles.highlighted]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.raised },
  border: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  highlighted: { borderWidth: 2, borderColor: colors.accentLight },
});
