/** Levels in dB, keyed by a positive whole number: a frequency in Hz or a harmonic number. */
export type LevelTable = Readonly<Record<number, number>>;

/** The entries of `table`, in ascending order of key. */
export function listLevels(table: LevelTable): [key: number, levelDb: number][] {
  return Object.entries(table).map(([key, levelDb]) => [Number(key), levelDb]);
}
