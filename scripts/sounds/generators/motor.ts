import { type LevelTable, listLevels } from '../dsp/levelTable';
import { createLayeredModulator, createModulator, mapModulator } from '../dsp/modulator';
import { integratePhase } from '../dsp/oscillator';
import type { Random } from '../dsp/random';
import { convertDbToGain, createStereo, type Stereo } from '../dsp/signal';
import type { RenderContext } from '../presets/preset';

/** The tones of a rotating machine: blade passes, cylinder firings or mains hum. */
export interface Motor {
  fundamentalHz: number;
  /** Level by harmonic number. */
  harmonicLevelsDb: LevelTable;
  /** Relative standard deviation of the speed; 0 for a hum locked to the mains. */
  speedDeviation: number;
  /** Unsteady inflow or load varies each harmonic on its own, by the fraction `depth`. */
  flutter: { rateHz: number; depth: number };
}

const WAVETABLE_LENGTH = 8192;
/** Largest phase difference between the channels; small enough not to cancel in mono. */
const MAX_CHANNEL_PHASE_RAD = 1;
const FLUTTER_COMPONENT_COUNT = 2;

/** One cycle of the harmonics, at random phases. */
function createWavetable(random: Random, harmonicLevelsDb: LevelTable): Stereo {
  const wavetable = createStereo(WAVETABLE_LENGTH);
  for (const [harmonic, levelDb] of listLevels(harmonicLevelsDb)) {
    const amplitude = convertDbToGain(levelDb);
    const phase = random.nextUniform(0, 2 * Math.PI);
    const channelPhase = random.nextUniform(-1, 1) * MAX_CHANNEL_PHASE_RAD;
    for (let index = 0; index < WAVETABLE_LENGTH; index++) {
      const angle = (2 * Math.PI * harmonic * index) / WAVETABLE_LENGTH + phase;
      wavetable.left[index]! += amplitude * Math.sin(angle);
      wavetable.right[index]! += amplitude * Math.sin(angle + channelPhase);
    }
  }
  return wavetable;
}

function addWavetable(
  { left, right }: Stereo,
  wavetable: Stereo,
  phase: Float64Array,
  gain: Float32Array,
): void {
  for (let index = 0; index < phase.length; index++) {
    const position = Math.floor(phase[index]! * WAVETABLE_LENGTH) % WAVETABLE_LENGTH;
    left[index]! += wavetable.left[position]! * gain[index]!;
    right[index]! += wavetable.right[position]! * gain[index]!;
  }
}

export function renderMotor({ length, random }: RenderContext, motor: Motor): Stereo {
  const { fundamentalHz, harmonicLevelsDb, speedDeviation, flutter } = motor;
  const speed = createLayeredModulator(length, random, [
    [0.12, 1],
    [1.5, 0.35],
  ]);
  const phase = integratePhase(
    mapModulator(speed, (value) => fundamentalHz * (1 + speedDeviation * value)),
  );
  const loop = createStereo(length);
  const steadyGain = new Float32Array(length).fill(Math.sqrt(FLUTTER_COMPONENT_COUNT));
  addWavetable(loop, createWavetable(random, harmonicLevelsDb), phase, steadyGain);
  // A copy at other phases reinforces some harmonics while it weakens others.
  for (let index = 0; index < FLUTTER_COMPONENT_COUNT; index++) {
    const modulator = createModulator(length, random, flutter.rateHz);
    const gain = mapModulator(modulator, (value) => value * flutter.depth);
    addWavetable(loop, createWavetable(random, harmonicLevelsDb), phase, gain);
  }
  return loop;
}
