import { measureIntegratedLufs } from '../analysis/loudness';
import { designLowPass, filterLoop } from '../dsp/filter';
import { createGainModulator, mapModulator } from '../dsp/modulator';
import { createStereoNoise } from '../dsp/noise';
import { applyReverb, type Reverb } from '../dsp/reverb';
import {
  applyGain,
  applyStereoGain,
  convertDbToGain,
  mapChannels,
  mixLayers,
  type Stereo,
} from '../dsp/signal';
import type { RenderContext, SoundPreset } from '../presets/preset';
import { type DripLayer, type DropLayer, renderDripLayer, renderDropLayer } from './rainDrops';
import { renderThunderLayer, type ThunderLayer } from './thunder';
import { type BubbleLayer, renderBubbleLayer } from './waterBubbles';
import { convertOctaveLevelsToSpectrum, type OctaveLevels, type WaterContext } from './waterLayer';

interface Modulation {
  rateHz: number;
  /** Standard deviation of the level. */
  depthDb: number;
}

/** Drops or bubbles that are too many and too far away to be heard singly. */
interface FarFieldLayer {
  kind: 'farField';
  octaveLevelsDb: OctaveLevels;
  /** Level variation that is independent in each channel, such as turbulence. */
  fluctuation?: Modulation;
}

type WaterLayer = FarFieldLayer | DropLayer | DripLayer | BubbleLayer | ThunderLayer;

interface WaterScene {
  /** Variations of the rainfall or flow, which change the rate of events in every layer. */
  drift: readonly Modulation[];
  /** `levelDb` is the RMS level of a layer in the mix. */
  layers: readonly (WaterLayer & { levelDb: number })[];
  reverb: Reverb;
}

const FAR_FIELD_CORRELATION = 0.25;
/** Peak level over loudness. Stays under the mastering limiter, which would duck after each drop. */
const PEAK_CEILING_DB = 14;
const KNEE_FRACTION = 0.7;
/**
 * 8th-order Butterworth low-pass at 10.5 kHz. It frees bits for the drops: at full bandwidth the
 * encoder leaves more spectral holes around each transient.
 */
const BANDWIDTH_FILTER = [0.51, 0.6, 0.9, 2.56].map((q) => designLowPass(10_500, q));

function createIntensity(
  { length, random }: RenderContext,
  drift: WaterScene['drift'],
): Float32Array {
  const intensity = new Float32Array(length).fill(1);
  for (const { rateHz, depthDb } of drift) {
    // Power is proportional to the event rate, so the rate varies as the square of the gain.
    applyGain(intensity, createGainModulator(length, random, rateHz, 2 * depthDb));
  }
  return intensity;
}

function renderFarFieldLayer(context: WaterContext, layer: FarFieldLayer): Stereo {
  const { length, random, intensity } = context;
  const spectrum = convertOctaveLevelsToSpectrum(layer.octaveLevelsDb);
  const noise = createStereoNoise(length, random, spectrum, FAR_FIELD_CORRELATION);
  applyStereoGain(noise, mapModulator(intensity, Math.sqrt));
  if (!layer.fluctuation) return noise;
  const { rateHz, depthDb } = layer.fluctuation;
  return mapChannels(noise, (channel) =>
    applyGain(channel, createGainModulator(length, random, rateHz, depthDb)),
  );
}

function renderLayer(context: WaterContext, layer: WaterLayer): Stereo {
  switch (layer.kind) {
    case 'farField':
      return renderFarFieldLayer(context, layer);
    case 'drops':
      return renderDropLayer(context, layer);
    case 'drips':
      return renderDripLayer(context, layer);
    case 'bubbles':
      return renderBubbleLayer(context, layer);
    case 'thunder':
      return renderThunderLayer(context, layer);
  }
}

/** Compresses the samples above the knee, in place, so that none exceeds `ceiling`. */
function softenPeaks(channel: Float32Array, ceiling: number): Float32Array {
  const knee = KNEE_FRACTION * ceiling;
  const headroom = ceiling - knee;
  for (let index = 0; index < channel.length; index++) {
    const sample = channel[index]!;
    const excess = Math.abs(sample) - knee;
    if (excess > 0) {
      channel[index] = Math.sign(sample) * (knee + headroom * Math.tanh(excess / headroom));
    }
  }
  return channel;
}

/** Returns the `render` function of a preset made of falling or flowing water. */
export function createWaterRenderer(scene: WaterScene): SoundPreset['render'] {
  return (renderContext) => {
    const context = { ...renderContext, intensity: createIntensity(renderContext, scene.drift) };
    const dryMix = mixLayers(
      scene.layers.map((layer) => ({
        signal: renderLayer(context, layer),
        levelDb: layer.levelDb,
      })),
    );
    const mix = applyReverb(dryMix, context.random, scene.reverb);
    const ceiling = convertDbToGain(measureIntegratedLufs(mix) + PEAK_CEILING_DB);
    return mapChannels(mix, (channel) =>
      filterLoop(softenPeaks(channel, ceiling), BANDWIDTH_FILTER),
    );
  };
}
