import { memo, type ReactElement, useMemo } from 'react';

import { type Bounds, expandBounds } from './geometry/viewport';
import { MotionView } from './MotionView';
import { BottomFade } from './parts/BottomFade';
import { SideFade } from './parts/SideFade';
import type { Scene } from './scene';
import { SceneCanvas } from './SceneCanvas';

interface SceneLayersProps {
  scene: Scene;
  viewport: Bounds;
  pointsPerUnit: number;
  isAnimated: boolean;
}

export const SceneLayers = memo(function SceneLayers({
  scene,
  viewport,
  pointsPerUnit,
  isAnimated,
}: SceneLayersProps): ReactElement {
  const { motion } = scene;

  // Memoized elements keep the geometry from being computed again when `isAnimated` changes.
  const { motionBounds, background, movingLayer, foreground } = useMemo(() => {
    const { bounds, translateX = 0, translateY = 0 } = scene.motion;
    const layerBounds =
      bounds ?? expandBounds(viewport, Math.abs(translateX), Math.abs(translateY));
    return {
      motionBounds: layerBounds,
      background: (
        <SceneCanvas viewport={viewport}>
          <scene.Background />
        </SceneCanvas>
      ),
      movingLayer: (
        <SceneCanvas viewport={layerBounds}>
          <scene.MovingLayer />
        </SceneCanvas>
      ),
      foreground: (
        <SceneCanvas viewport={viewport}>
          <scene.Foreground />
          {viewport.width > viewport.height && <SideFade />}
          <BottomFade top={470} bottom={660} />
        </SceneCanvas>
      ),
    };
  }, [scene, viewport]);

  const frame = {
    left: (motionBounds.x - viewport.x) * pointsPerUnit,
    top: (motionBounds.y - viewport.y) * pointsPerUnit,
    width: motionBounds.width * pointsPerUnit,
    height: motionBounds.height * pointsPerUnit,
  };

  return (
    <>
      {background}
      <MotionView
        motion={motion}
        frame={frame}
        pointsPerUnit={pointsPerUnit}
        isAnimated={isAnimated}
      >
        {movingLayer}
      </MotionView>
      {foreground}
    </>
  );
});
