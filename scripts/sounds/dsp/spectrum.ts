/** Power spectral density in dB, up to a constant: white noise is flat. */
export type Spectrum = (frequencyHz: number) => number;

/** At least one point, in ascending order of frequency. */
export type SpectrumPoints = readonly (readonly [frequencyHz: number, levelDb: number])[];

const EDGE_SLOPE_DB_PER_OCTAVE = -24;

/** Joins `points` by straight lines over log frequency; falls 24 dB per octave outside them. */
export function interpolateSpectrum(points: SpectrumPoints): Spectrum {
  return (frequencyHz) => {
    const upperIndex = points.findIndex(([pointHz]) => pointHz >= frequencyHz);
    if (upperIndex <= 0) {
      const [edgeHz, edgeDb] = points.at(upperIndex)!;
      return edgeDb + EDGE_SLOPE_DB_PER_OCTAVE * Math.abs(Math.log2(frequencyHz / edgeHz));
    }
    const [lowerHz, lowerDb] = points[upperIndex - 1]!;
    const [upperHz, upperDb] = points[upperIndex]!;
    const fraction = Math.log(frequencyHz / lowerHz) / Math.log(upperHz / lowerHz);
    return lowerDb + (upperDb - lowerDb) * fraction;
  };
}
