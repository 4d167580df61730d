import { mapModulator } from '../dsp/modulator';
import { createPulseEnvelope, type Pulse } from '../dsp/rhythm';
import { applyStereoGain, convertDbToGain, mapChannels, type Stereo } from '../dsp/signal';
import { sweepFilter } from '../dsp/sweptFilter';
import type { RenderContext } from '../presets/preset';
import { renderTurbulence, type Turbulence } from './turbulence';

/** Blood, breath, water or steam, whose level and brightness follow its pulsing speed. */
export interface PulsedFlow extends Turbulence {
  /** The speed after each onset; 0 dB is a speed of 1. */
  pulses: readonly Pulse[];
  /** Largest random change of a pulse's level. */
  variationDb: number;
  /** Low-pass cutoff at a speed of 0 and at a speed of 1. */
  cutoffHz: { rest: number; peak: number };
  /** Level at a speed of 0, relative to a speed of 1. */
  restDb: number;
}

export function renderPulsedFlow(
  context: RenderContext,
  onsets: readonly number[],
  flow: PulsedFlow,
): Stereo {
  const speed = createPulseEnvelope(context.length, context.random, { ...flow, onsets });
  const { rest, peak } = flow.cutoffHz;
  const cutoffHz = mapModulator(speed, (value) => rest + (peak - rest) * value);
  const restGain = convertDbToGain(flow.restDb);
  return applyStereoGain(
    mapChannels(renderTurbulence(context, flow), (channel) =>
      sweepFilter(channel, 'lowPass', cutoffHz, 0.9),
    ),
    mapModulator(speed, (value) => restGain + (1 - restGain) * value),
  );
}
