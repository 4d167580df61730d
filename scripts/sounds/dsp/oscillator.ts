import { SAMPLE_RATE } from './signal';

/** The frequency nearest to `frequencyHz` that completes a whole number of cycles in the loop. */
export function quantizeFrequency(frequencyHz: number, length: number): number {
  const cycleCount = Math.max(1, Math.round((frequencyHz * length) / SAMPLE_RATE));
  return (cycleCount * SAMPLE_RATE) / length;
}

/** Adds a sinusoid to `loop`, at the nearest frequency that is periodic. `phase` is in radians. */
export function addTone(
  loop: Float32Array,
  frequencyHz: number,
  amplitude: number,
  phase = 0,
): void {
  const step = (2 * Math.PI * quantizeFrequency(frequencyHz, loop.length)) / SAMPLE_RATE;
  const feedback = 2 * Math.cos(step);
  let previous = amplitude * Math.sin(phase - step);
  let current = amplitude * Math.sin(phase);
  for (let index = 0; index < loop.length; index++) {
    loop[index]! += current;
    const next = feedback * current - previous;
    previous = current;
    current = next;
  }
}

/**
 * Integrates a per-sample frequency into a phase in cycles, scaled slightly so that the loop holds
 * a whole number of cycles.
 */
export function integratePhase(frequencyHz: Float32Array): Float64Array {
  const phase = new Float64Array(frequencyHz.length);
  let cycleCount = 0;
  for (let index = 0; index < phase.length; index++) {
    phase[index] = cycleCount;
    cycleCount += frequencyHz[index]! / SAMPLE_RATE;
  }
  const correction = Math.max(1, Math.round(cycleCount)) / cycleCount;
  for (let index = 0; index < phase.length; index++) phase[index]! *= correction;
  return phase;
}
