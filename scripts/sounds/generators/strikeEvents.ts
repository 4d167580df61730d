import { fadeEvent } from '../dsp/fade';
import type { Random } from '../dsp/random';
import { type Mode, renderModes } from '../dsp/resonator';
import { renderPulseTrain } from './pulseTrain';

const SOFT_CLAPPER_ATTACK_SEC = 0.003;

export function renderTimberCreak(random: Random): Float32Array {
  return renderPulseTrain(random, {
    durationSec: [0.35, 1.1],
    pulseRateHz: [14, 65],
    jitter: 0.12,
    modes: [
      { frequencyHz: 190, decaySec: 0.09, amplitude: 0.5 },
      { frequencyHz: 345, decaySec: 0.07, amplitude: 0.9 },
      { frequencyHz: 560, decaySec: 0.05, amplitude: 1 },
      { frequencyHz: 870, decaySec: 0.035, amplitude: 0.8 },
      { frequencyHz: 1380, decaySec: 0.02, amplitude: 0.55 },
      { frequencyHz: 2250, decaySec: 0.012, amplitude: 0.3 },
    ],
  });
}

/** Asymmetry splits each mode into a pair that beats at `beatRatio` times its frequency. */
function renderStruckMetal(random: Random, modes: Mode[], beatRatio: number): Float32Array {
  const pairs = modes.flatMap((mode) => {
    const amplitude = mode.amplitude * random.nextUniform(0.6, 1);
    return [
      { ...mode, amplitude },
      { ...mode, frequencyHz: mode.frequencyHz * (1 + beatRatio), amplitude: 0.4 * amplitude },
    ];
  });
  return fadeEvent(renderModes(pairs), SOFT_CLAPPER_ATTACK_SEC, 0.5);
}

/** One of six tubes in a pentatonic scale, with the mode ratios of a free bar. */
export function renderChimeTube(random: Random): Float32Array {
  const pitchHz = random.pickItem([392, 440, 523.3, 587.3, 659.3, 784]);
  const modes = [
    { frequencyHz: pitchHz, decaySec: 6, amplitude: 1 },
    { frequencyHz: pitchHz * 2.756, decaySec: 3, amplitude: 0.45 },
    { frequencyHz: pitchHz * 5.404, decaySec: 1.1, amplitude: 0.14 },
    { frequencyHz: pitchHz * 8.933, decaySec: 0.35, amplitude: 0.04 },
  ];
  return renderStruckMetal(random, modes, 0.003);
}

/** The hum, prime, tierce, quint, nominal and superquint of a distant bell. */
export function renderBuoyBell(random: Random): Float32Array {
  const modes = [
    { frequencyHz: 221, decaySec: 6, amplitude: 0.35 },
    { frequencyHz: 436, decaySec: 4.5, amplitude: 0.7 },
    { frequencyHz: 524, decaySec: 4, amplitude: 0.8 },
    { frequencyHz: 668, decaySec: 2, amplitude: 0.2 },
    { frequencyHz: 880, decaySec: 3, amplitude: 1 },
    { frequencyHz: 1312, decaySec: 1.6, amplitude: 0.4 },
    { frequencyHz: 1815, decaySec: 0.9, amplitude: 0.15 },
  ];
  return renderStruckMetal(random, modes, 0.002);
}
