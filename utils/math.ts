export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function interpolate(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** Returns 0 up to `start`, 1 from `end`, and rises linearly between them. */
export function computeProgress(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}
