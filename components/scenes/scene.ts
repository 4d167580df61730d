import type { ComponentType } from 'react';

import type { Bounds } from './geometry/viewport';

/** Each optional value is the state at full displacement; the layer is drawn at rest. */
export interface SceneMotion {
  /** 'loop' restarts at rest, so the artwork must be periodic; 'alternate' eases back to rest. */
  repeat: 'loop' | 'alternate';
  periodMs: number;
  /** The area of the layer, whose center is the transform origin. Defaults to the viewport. */
  bounds?: Bounds;
  translateX?: number;
  translateY?: number;
  rotationDeg?: number;
  scale?: number;
  opacity?: number;
}

/** Three layers of SVG elements, back to front, in the units of geometry/viewport.ts. */
export interface Scene {
  Background: ComponentType;
  MovingLayer: ComponentType;
  Foreground: ComponentType;
  motion: SceneMotion;
  thumbnailBounds: Bounds;
}
