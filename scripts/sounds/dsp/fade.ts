import { convertSecToSamples } from './signal';

/** Applies raised-cosine fades to both ends of `event` in place, and returns it. */
export function fadeEvent(
  event: Float32Array,
  fadeInSec: number,
  fadeOutSec: number,
): Float32Array {
  const fadeInLength = Math.min(event.length, convertSecToSamples(fadeInSec));
  const fadeOutLength = Math.min(event.length, convertSecToSamples(fadeOutSec));
  for (let index = 0; index < fadeInLength; index++) {
    event[index]! *= (1 - Math.cos((Math.PI * index) / fadeInLength)) / 2;
  }
  for (let index = 0; index < fadeOutLength; index++) {
    event[event.length - 1 - index]! *= (1 - Math.cos((Math.PI * index) / fadeOutLength)) / 2;
  }
  return event;
}
