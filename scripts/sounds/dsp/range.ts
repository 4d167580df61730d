/** Bounds of a randomly drawn parameter. */
export type Range = readonly [min: number, max: number];
