/** Seeded pseudo-random generator (Mulberry32). Equal seeds give equal sequences. */
export class Random {
  private state: number;

  constructor(seed: string) {
    // FNV-1a hash.
    let hash = 0x811c9dc5 | 0;
    for (const character of seed) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
    this.state = hash;
  }

  /** Uniform in [0, 1). */
  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 0x1_0000_0000;
  }

  nextUniform(min: number, max: number): number {
    return min + (max - min) * this.next();
  }

  /** Uniform on a logarithmic scale; `min` must be positive. */
  nextLogUniform(min: number, max: number): number {
    return min * (max / min) ** this.next();
  }

  /** Integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextUniform(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.next() < probability;
  }

  nextGaussian(mean = 0, deviation = 1): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.next()));
    return mean + deviation * radius * Math.cos(2 * Math.PI * this.next());
  }

  nextExponential(mean: number): number {
    return -mean * Math.log(1 - this.next());
  }

  /** Value in [min, max) with density proportional to value ** -exponent. */
  nextPowerLaw(min: number, max: number, exponent: number): number {
    if (exponent === 1) return this.nextLogUniform(min, max);
    const power = 1 - exponent;
    return this.nextUniform(min ** power, max ** power) ** (1 / power);
  }

  /** One element of the non-empty array `items`. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)]!;
  }
}
