import { type Biquad, designHighPass, filterStereoLoop } from '../dsp/filter';
import { addSignal, applyGain, convertSecToSamples, type Stereo } from '../dsp/signal';
import { averageCircularly, computeBlockPowers, convertPowerToDb } from './blockPower';

/** The two K-weighting stages of ITU-R BS.1770 at 48 kHz. */
const K_WEIGHTING: Biquad[] = [
  {
    b0: 1.53512485958697,
    b1: -2.69169618940638,
    b2: 1.19839281085285,
    a1: -1.69065929318241,
    a2: 0.73248077421585,
  },
  { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 },
];
/** Fourth-order Butterworth high-pass at 250 Hz. */
const PHONE_SPEAKER = [designHighPass(250, 0.5412), designHighPass(250, 1.3066)];
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

export interface Loudness {
  integratedLufs: number;
  /** Highest momentary (400 ms) loudness minus the integrated loudness. */
  momentaryExcessLu: number;
  speakerLossLu: number;
  monoLossLu: number;
}

function convertPowerToLufs(power: number): number {
  return convertPowerToDb(power) - 0.691;
}

/** Powers of 400 ms windows, 100 ms apart. */
function computeMomentaryPowers(weighted: Stereo): Float64Array {
  return averageCircularly(computeBlockPowers(weighted, convertSecToSamples(0.1)), 0, 4);
}

function averageAboveGate(powers: Float64Array, gateLufs: number): number {
  const gated = powers.filter((power) => convertPowerToLufs(power) > gateLufs);
  return convertPowerToLufs(gated.reduce((sum, power) => sum + power / gated.length, 0));
}

function integrateLoudness(weighted: Stereo): number {
  const powers = computeMomentaryPowers(weighted);
  const relativeGateLufs = averageAboveGate(powers, ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU;
  return averageAboveGate(powers, Math.max(ABSOLUTE_GATE_LUFS, relativeGateLufs));
}

export function measureIntegratedLufs(loop: Stereo): number {
  return integrateLoudness(filterStereoLoop(loop, K_WEIGHTING));
}

export function measureLoudness(loop: Stereo): Loudness {
  const weighted = filterStereoLoop(loop, K_WEIGHTING);
  const integratedLufs = integrateLoudness(weighted);
  const mono = applyGain(weighted.left.slice(), 0.5);
  addSignal(mono, weighted.right, 0.5);
  const maxMomentaryLufs = convertPowerToLufs(Math.max(...computeMomentaryPowers(weighted)));
  return {
    integratedLufs,
    momentaryExcessLu: maxMomentaryLufs - integratedLufs,
    speakerLossLu: integratedLufs - integrateLoudness(filterStereoLoop(weighted, PHONE_SPEAKER)),
    monoLossLu: integratedLufs - integrateLoudness({ left: mono, right: mono }),
  };
}
