import type { Impact } from '../../generators/impact';

export const LEADING_WHEEL: Impact = {
  modeLevelsDb: { 88: -7, 132: -3, 178: -1, 247: -3, 335: -8 },
  noiseLevelsDb: { 140: -3, 280: -1, 560: -6, 1100: -9, 2200: -13, 4400: -21 },
  attackSec: 0.004,
  decaySec: 0.27,
  variationDb: 2.5,
};

export const TRAILING_WHEEL: Impact = {
  modeLevelsDb: { 104: -9, 156: -4, 214: -2, 292: 0, 410: -8 },
  noiseLevelsDb: { 170: -4, 330: -1, 660: -5, 1300: -8, 2600: -13, 5000: -22 },
  attackSec: 0.003,
  decaySec: 0.25,
  variationDb: 2.5,
};

/** A wheel heard through the suspension and a carpeted floor. */
export const CUSHIONED_WHEEL: Impact = {
  modeLevelsDb: { 58: -2, 86: -1, 124: -3, 205: -5, 290: -6 },
  noiseLevelsDb: { 110: -2, 300: -1, 600: -10, 1200: -19, 2400: -27 },
  attackSec: 0.012,
  decaySec: 0.32,
  variationDb: 3,
};

export const WAGON_WHEEL: Impact = {
  modeLevelsDb: { 96: -7, 240: -6, 385: -5, 570: -5, 835: -8, 1240: -13 },
  noiseLevelsDb: { 150: -2, 320: -1, 640: 0, 1300: -4, 2600: -9, 5000: -18 },
  attackSec: 0.003,
  decaySec: 0.3,
  variationDb: 4,
};
