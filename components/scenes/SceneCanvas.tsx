import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { type Bounds, SCENE_BOUNDS } from './geometry/viewport';

const ViewportContext = createContext(SCENE_BOUNDS);

/** The visible part of the scene. Parts generate geometry for this area only. */
export function useViewport(): Bounds {
  return useContext(ViewportContext);
}

interface SceneCanvasProps {
  viewport: Bounds;
  children: ReactNode;
}

export function SceneCanvas({ viewport, children }: SceneCanvasProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${viewport.x} ${viewport.y} ${viewport.width} ${viewport.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </Svg>
  );
}
