import { computeViewport, SCENE_BOUNDS } from './viewport';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  { width: 800, height: 800 },
  { width: 1400, height: 400 },
];

test.each(SIZES)('the viewport for $width×$height has the aspect ratio of the view', (size) => {
  const viewport = computeViewport(size);

  expect(viewport.width / viewport.height).toBeCloseTo(size.width / size.height);
});

test.each(SIZES)('the viewport for $width×$height is inside the scene bounds', (size) => {
  const { x, y, width, height } = computeViewport(size);

  expect(x).toBeGreaterThanOrEqual(SCENE_BOUNDS.x);
  expect(y).toBeGreaterThanOrEqual(SCENE_BOUNDS.y);
  expect(x + width).toBeLessThanOrEqual(SCENE_BOUNDS.x + SCENE_BOUNDS.width);
  expect(y + height).toBeLessThanOrEqual(SCENE_BOUNDS.y + SCENE_BOUNDS.height);
});
