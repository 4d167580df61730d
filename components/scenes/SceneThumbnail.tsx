import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomFade } from './parts/BottomFade';
import { SceneCanvas } from './SceneCanvas';
import { SCENES } from './sceneCatalog';
import type { SceneId } from './sceneId';

interface SceneThumbnailProps {
  sceneId: SceneId;
}

/** A static crop of the scene's subject that fills its parent, darkened below for a caption. */
export const SceneThumbnail = memo(function SceneThumbnail({
  sceneId,
}: SceneThumbnailProps): ReactElement {
  const { Background, MovingLayer, Foreground, thumbnailBounds } = SCENES[sceneId];
  const { y, height } = thumbnailBounds;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.thumbnail]}>
      <SceneCanvas viewport={thumbnailBounds}>
        <Background />
        <MovingLayer />
        <Foreground />
        <BottomFade top={y + height * 0.46} bottom={y + height * 1.05} />
      </SceneCanvas>
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', pointerEvents: 'none' },
});
