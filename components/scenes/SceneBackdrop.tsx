import { memo, type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CrossFade } from './CrossFade';
import { computeViewport, type Size } from './geometry/viewport';
import { SCENES } from './sceneCatalog';
import type { SceneId } from './sceneId';
import { SceneLayers } from './SceneLayers';

interface SceneBackdropProps {
  sceneId: SceneId;
  isAnimated: boolean;
}

/** Decorative artwork that fills its parent and cross-fades when `sceneId` changes. */
export const SceneBackdrop = memo(function SceneBackdrop({
  sceneId,
  isAnimated,
}: SceneBackdropProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const { width, height } = measuredSize ?? windowSize;
  const viewport = useMemo(() => computeViewport({ width, height }), [width, height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a size of 0, which has no aspect ratio.
    if (layout.width > 0 && layout.height > 0) {
      setMeasuredSize(layout);
    }
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]} onLayout={handleLayout}>
      <CrossFade
        sceneId={sceneId}
        renderScene={(renderedSceneId) => (
          <SceneLayers
            scene={SCENES[renderedSceneId]}
            viewport={viewport}
            pointsPerUnit={width / viewport.width}
            isAnimated={isAnimated && !isMotionReduced}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
