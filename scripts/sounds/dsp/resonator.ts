import { convertSecToSamples, SAMPLE_RATE } from './signal';

/** One damped resonance. */
export interface Mode {
  frequencyHz: number;
  /** Time to decay by 60 dB. */
  decaySec: number;
  amplitude: number;
}

export function transposeModes(modes: readonly Mode[], pitchRatio: number): Mode[] {
  return modes.map((mode) => ({ ...mode, frequencyHz: mode.frequencyHz * pitchRatio }));
}

/** Impulse response of `modes`, as long as the longest decay. Modes above 24 kHz are skipped. */
export function renderModes(modes: readonly Mode[]): Float32Array {
  const event = new Float32Array(
    convertSecToSamples(Math.max(...modes.map((mode) => mode.decaySec))),
  );
  for (const { frequencyHz, decaySec, amplitude } of modes) {
    if (frequencyHz >= SAMPLE_RATE / 2) continue;
    const step = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const radius = 0.001 ** (1 / (decaySec * SAMPLE_RATE));
    const feedback1 = 2 * radius * Math.cos(step);
    const feedback2 = radius * radius;
    // A mode is rendered down to -90 dB, unless the event ends first.
    const end = Math.min(event.length, convertSecToSamples(1.5 * decaySec));
    let previous = 0;
    let current = amplitude * radius * Math.sin(step);
    for (let index = 1; index < end; index++) {
      event[index]! += current;
      const next = feedback1 * current - feedback2 * previous;
      previous = current;
      current = next;
    }
  }
  return event;
}
