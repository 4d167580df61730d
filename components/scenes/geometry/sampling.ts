import { type Bounds, containsPoint, expandBounds, type Point, SCENE_BOUNDS } from './viewport';

/** Shapes anchored this far outside the viewport can still reach into it. */
const CULLING_MARGIN = 40;

/** Hashes two integers to a value in [0, 1), so that a scene is identical on every render. */
export function getRandom(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth value noise in [-1, 1], with one random value per integer `position`. */
export function getNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return 2 * (getRandom(seed, index) * (1 - weight) + getRandom(seed, index + 1) * weight) - 1;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns the multiples of `step` that span `viewport`, so that every viewport shares a grid. */
export function sampleColumns(viewport: Bounds, step: number): number[] {
  const firstIndex = Math.floor((viewport.x - CULLING_MARGIN) / step);
  const columnCount = Math.ceil((viewport.width + 2 * CULLING_MARGIN) / step) + 2;
  return createRange(columnCount).map((index) => (firstIndex + index) * step);
}

/** `left` and `right` default to the edges of the scene. */
export interface Scatter {
  seed: number;
  count: number;
  top: number;
  bottom: number;
  left?: number;
  right?: number;
}

export interface ScatteredPoint extends Point {
  /** A random value in [0, 1), for size or angle. */
  variation: number;
}

/** Distributes `scatter.count` points and returns those that can be visible in `viewport`. */
export function scatterPoints(scatter: Scatter, viewport: Bounds): ScatteredPoint[] {
  const { seed, count, top, bottom } = scatter;
  const { left = SCENE_BOUNDS.x, right = SCENE_BOUNDS.x + SCENE_BOUNDS.width } = scatter;
  const visibleBounds = expandBounds(viewport, CULLING_MARGIN, CULLING_MARGIN);
  return createRange(count)
    .map((index) => ({
      x: left + ((right - left) * (index + getRandom(seed, 3 * index))) / count,
      y: top + (bottom - top) * getRandom(seed, 3 * index + 1),
      variation: getRandom(seed, 3 * index + 2),
    }))
    .filter((point) => containsPoint(visibleBounds, point));
}
