import { createCrescentPath, createSparklePath } from './paths';

export const BRAND_MARK_VIEW_BOX = '0 0 100 100';

interface BrandMarkShape {
  path: string;
  /** A vertical gradient over the shape. */
  topColor: string;
  bottomColor: string;
}

/** A crescent moon above three ripples, which are both water in a well and sound waves. */
export const BRAND_MARK_SHAPES: readonly BrandMarkShape[] = [
  { path: createCrescentPath({ x: 50, y: 33 }, 29), topColor: '#ffeedd', bottomColor: '#ffa88c' },
  { path: createSparklePath({ x: 63, y: 20 }, 9), topColor: '#ffffff', bottomColor: '#dbe3ff' },
  { path: 'M5 57Q50 81 95 57C76 82 24 82 5 57Z', topColor: '#d3ddff', bottomColor: '#9db4ff' },
  {
    path: 'M18 76.5Q50 87.5 82 76.5C66 91.5 34 91.5 18 76.5Z',
    topColor: '#9db4ff',
    bottomColor: '#7592f7',
  },
  {
    path: 'M33 91.5Q50 94.5 67 91.5C58 99.5 42 99.5 33 91.5Z',
    topColor: '#7592f7',
    bottomColor: '#5676ea',
  },
];
