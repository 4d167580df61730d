import wakeBirdsong from './wake-birdsong.json';

export const SILENCE_FILE: number = require('../assets/audio/silence.m4a');

export const WAKE_BIRDSONG: { file: number; gainDb: number } = {
  file: require('../assets/audio/wake-birdsong.m4a'),
  gainDb: wakeBirdsong.gainDb,
};
