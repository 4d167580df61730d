import type { Surface } from './dropImpact';

export const WET_GROUND: Surface = {
  contact: { frequencyHz: [900, 7000], q: 1.3 },
  splash: { frequencyHz: [2500, 7000], durationSec: 0.016, levelDb: -3 },
  cutoffHz: 9000,
};

export const PAVING: Surface = {
  contact: { frequencyHz: [600, 3500], q: 0.9 },
  splash: { frequencyHz: [1800, 6000], durationSec: 0.035, levelDb: 1 },
  cutoffHz: 8000,
};

export const GRASS: Surface = {
  contact: { frequencyHz: [2200, 8000], q: 1.8 },
  splash: { frequencyHz: [3000, 8000], durationSec: 0.006, levelDb: -3 },
  cutoffHz: 9000,
};

export const LEAF: Surface = {
  contact: { frequencyHz: [500, 4000], q: 1.7 },
  splash: { frequencyHz: [1500, 6000], durationSec: 0.012, levelDb: -3 },
  cutoffHz: 8500,
};

export const PUDDLE: Surface = {
  contact: { frequencyHz: [1000, 5000], q: 1 },
  splash: { frequencyHz: [2500, 6500], durationSec: 0.025, levelDb: -2 },
  bubble: { frequencyHz: [1000, 3600], probability: 0.3, levelDb: 3 },
  cutoffHz: 8000,
};

export const POND: Surface = {
  contact: { frequencyHz: [900, 4500], q: 1 },
  splash: { frequencyHz: [2500, 6000], durationSec: 0.012, levelDb: -5 },
  bubble: { frequencyHz: [900, 5000], probability: 0.65, levelDb: 8 },
  cutoffHz: 8000,
};

export const DEEP_POOL: Surface = {
  contact: { frequencyHz: [900, 3000], q: 1 },
  bubble: { frequencyHz: [650, 1900], probability: 0.85, levelDb: 11 },
  cutoffHz: 6000,
};

export const TENT_FABRIC: Surface = {
  contact: { frequencyHz: [420, 1150], q: 1 },
  modes: { frequencyHz: [180, 1400], count: 24, decaySec: 0.05, levelDb: -7 },
  splash: { frequencyHz: [2000, 6000], durationSec: 0.014, levelDb: -8 },
  cutoffHz: 8000,
};

export const UMBRELLA_CANOPY: Surface = {
  contact: { frequencyHz: [950, 2300], q: 1.5 },
  modes: { frequencyHz: [380, 3200], count: 16, decaySec: 0.07, levelDb: -4 },
  splash: { frequencyHz: [2500, 6000], durationSec: 0.016, levelDb: -10 },
  cutoffHz: 9000,
};

export const WINDOW_PANE: Surface = {
  contact: { frequencyHz: [1800, 5000], q: 2 },
  modes: { frequencyHz: [700, 5200], count: 18, decaySec: 0.035, levelDb: -1 },
  cutoffHz: 7000,
};

export const WINDOW_SILL: Surface = {
  contact: { frequencyHz: [350, 900], q: 1.5 },
  modes: { frequencyHz: [260, 1500], count: 9, decaySec: 0.07, levelDb: 0 },
  cutoffHz: 2200,
};

export const TIN_SHEET: Surface = {
  contact: { frequencyHz: [1200, 4500], q: 1.2 },
  modes: { frequencyHz: [420, 7000], count: 30, decaySec: 0.26, levelDb: 7 },
  cutoffHz: 5500,
};

export const CAR_ROOF: Surface = {
  contact: { frequencyHz: [350, 1100], q: 1 },
  modes: { frequencyHz: [210, 1000], count: 30, decaySec: 0.11, levelDb: 5 },
  splash: { frequencyHz: [1500, 5000], durationSec: 0.03, levelDb: -9 },
  cutoffHz: 5500,
};
