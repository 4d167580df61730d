import { addPannedEvent, drawPoissonOnsets } from '../dsp/events';
import type { Range } from '../dsp/range';
import { convertDbToGain, convertSecToSamples, createStereo, type Stereo } from '../dsp/signal';
import { renderImpactBank, type Surface } from './dropImpact';
import { drawClusterSize, drawDistanceGain, type WaterContext } from './waterLayer';

/** Drops that land at random times and positions on one surface. */
export interface DropLayer {
  kind: 'drops';
  surface: Surface;
  /** Drops per second, or bursts per second with `burst`. */
  rateHz: number;
  /** Level of the largest, nearest drop over the smallest, farthest one. */
  levelRangeDb: number;
  /** Drops that land together, as from a shaken branch or a jet that breaks up. */
  burst?: { dropCount: number; meanDelaySec: number };
  panRange?: Range;
}

/** Water that collects at fixed points, such as eaves, and falls at nearly regular intervals. */
export interface DripLayer {
  kind: 'drips';
  surface: Surface;
  sourceCount: number;
  intervalSec: Range;
}

const DROP_BANK_SIZE = 600;
/** Below the 3 of distance alone, because the sizes of drops also vary. */
const DROP_GAIN_EXPONENT = 2.7;
const BURST_LEVEL_RANGE_DB = 8;
const FULL_PAN_RANGE: Range = [-0.95, 0.95];
const DRIP_BANK_SIZE = 40;
const DRIP_SOURCE_RANGE_DB = 10;
const DRIP_LEVEL_RANGE_DB = 7;
const DRIP_INTERVAL_SCALE: Range = [0.7, 1.4];
/** One source always hits the same spot, so its pitch varies by only this ratio. */
const DRIP_PITCH_RATIO = 1.25;

export function renderDropLayer(context: WaterContext, layer: DropLayer): Stereo {
  const { length, random, intensity } = context;
  const { burst, panRange = FULL_PAN_RANGE } = layer;
  const bank = renderImpactBank(random, layer.surface, DROP_BANK_SIZE);
  const loop = createStereo(length);
  for (const onset of drawPoissonOnsets(length, random, layer.rateHz, intensity)) {
    const gain = drawDistanceGain(random, layer.levelRangeDb, DROP_GAIN_EXPONENT);
    const pan = random.nextUniform(...panRange);
    addPannedEvent(loop, random.pickItem(bank), { onset, gain, pan, hasPanDelay: true });
    if (!burst) continue;
    const dropCount = drawClusterSize(random, burst.dropCount);
    for (let dropIndex = 1; dropIndex < dropCount; dropIndex++) {
      addPannedEvent(loop, random.pickItem(bank), {
        onset: onset + convertSecToSamples(random.nextExponential(burst.meanDelaySec)),
        gain: gain * convertDbToGain(-random.nextUniform(0, BURST_LEVEL_RANGE_DB)),
        pan,
        hasPanDelay: true,
      });
    }
  }
  return loop;
}

/** The narrow band at `position`, from 0 to 1, of a frequency range. */
function selectBand([minHz, maxHz]: Range, position: number): Range {
  const centerHz = minHz * (maxHz / minHz) ** position;
  return [centerHz / DRIP_PITCH_RATIO, centerHz * DRIP_PITCH_RATIO];
}

function selectSpot(surface: Surface, position: number): Surface {
  const { contact, bubble } = surface;
  return {
    ...surface,
    contact: { ...contact, frequencyHz: selectBand(contact.frequencyHz, position) },
    bubble: bubble && { ...bubble, frequencyHz: selectBand(bubble.frequencyHz, position) },
  };
}

export function renderDripLayer(context: WaterContext, layer: DripLayer): Stereo {
  const { length, random, intensity } = context;
  const loop = createStereo(length);
  for (let sourceIndex = 0; sourceIndex < layer.sourceCount; sourceIndex++) {
    const bank = renderImpactBank(random, selectSpot(layer.surface, random.next()), DRIP_BANK_SIZE);
    const sourceGain = convertDbToGain(random.nextUniform(0, DRIP_SOURCE_RANGE_DB));
    // Alternating sides keep the stereo image centered.
    const pan = (-1) ** sourceIndex * random.nextUniform(0.1, 0.8);
    const meanInterval = convertSecToSamples(random.nextLogUniform(...layer.intervalSec));
    let onset = Math.round(random.next() * meanInterval);
    while (onset < length) {
      const gain = sourceGain * convertDbToGain(random.nextUniform(0, DRIP_LEVEL_RANGE_DB));
      addPannedEvent(loop, random.pickItem(bank), { onset, gain, pan, hasPanDelay: true });
      onset += Math.round(
        (meanInterval * random.nextLogUniform(...DRIP_INTERVAL_SCALE)) / intensity[onset]!,
      );
    }
  }
  return loop;
}
