export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Bounds = Point & Size;

/**
 * Scene units are the points of a 390×844 phone, with x = 0 at its center. The timer ring covers
 * y 148 to 358 and the controls start near y 480, so each subject sits between or beside them.
 */
export const SCENE_BOUNDS: Bounds = { x: -420, y: 0, width: 1120, height: 844 };

const PORTRAIT = { height: 844, maximumWidth: 840, originRatio: 0.5 };
// In landscape the controls are at the right, so the scene is enlarged and moves left with the ring.
const LANDSCAPE = { height: 630, maximumWidth: 1060, originRatio: 0.35 };

/** Returns the part of a scene that fills a view of `size`, with the same aspect ratio. */
export function computeViewport(size: Size): Bounds {
  const framing = size.width > size.height ? LANDSCAPE : PORTRAIT;
  const aspectRatio = size.width / size.height;
  const width = Math.min(framing.height * aspectRatio, framing.maximumWidth);
  const height = width / aspectRatio;
  return { x: -width * framing.originRatio, y: (framing.height - height) / 2, width, height };
}

export function expandBounds(bounds: Bounds, marginX: number, marginY: number): Bounds {
  return {
    x: bounds.x - marginX,
    y: bounds.y - marginY,
    width: bounds.width + 2 * marginX,
    height: bounds.height + 2 * marginY,
  };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  const isInsideX = x >= bounds.x && x <= bounds.x + bounds.width;
  return isInsideX && y >= bounds.y && y <= bounds.y + bounds.height;
}

export function overlapsHorizontally(bounds: Bounds, centerX: number, radius: number): boolean {
  return centerX + radius >= bounds.x && centerX - radius <= bounds.x + bounds.width;
}
