import type { Motor } from '../../generators/motor';

/** An induction motor on 60 Hz mains vibrates at twice that frequency. */
export const MAINS_HUM: Motor = {
  fundamentalHz: 60,
  harmonicLevelsDb: { 1: -10, 2: 0, 3: -15, 4: -7, 6: -12, 8: -20, 10: -25, 12: -29 },
  speedDeviation: 0,
  flutter: { rateHz: 0.8, depth: 0.12 },
};
