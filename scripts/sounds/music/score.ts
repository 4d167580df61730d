export interface Chord {
  /** Pitch class, 0 for C. */
  root: number;
  /** Semitones above the root of the notes that the upper voices play. */
  intervals: readonly number[];
}

export interface ScoreNote {
  /** MIDI note number. */
  pitch: number;
  /** In eighth notes from the start of the score. */
  onset: number;
  /** In eighth notes from the last bar line. */
  barOffset: number;
  duration: number;
  /** Absent before the first chord symbol, as in a pickup. */
  chord?: Chord;
}

const PITCH_CLASSES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const CHORD_INTERVALS: Record<string, readonly number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  '7': [4, 7, 10],
};
const CHORD_PATTERN = /^\[([A-G]b?)(m|7|)\]$/;
const NOTE_PATTERN = /^([A-G]b?)(\d)(?::([\d.]+))?$/;

function parsePitchClass(name: string): number {
  return PITCH_CLASSES[name.charAt(0)]! - (name.endsWith('b') ? 1 : 0);
}

/**
 * Parses tokens separated by white space: a note (`Bb4`, one eighth long, or `Bb4:3`, three
 * eighths), a chord that holds until the next one (`[Eb]`, `[Cm]`, `[Bb7]`), or a bar line (`|`).
 */
export function parseScore(notation: string, transposeSemitones = 0): ScoreNote[] {
  const notes: ScoreNote[] = [];
  let onset = 0;
  let barStart = 0;
  let chord: Chord | undefined;
  for (const token of notation.trim().split(/\s+/)) {
    const [, rootName, quality = ''] = CHORD_PATTERN.exec(token) ?? [];
    const [, noteName, octave, durationText = '1'] = NOTE_PATTERN.exec(token) ?? [];
    if (token === '|') {
      barStart = onset;
    } else if (rootName) {
      const root = (parsePitchClass(rootName) + transposeSemitones) % 12;
      chord = { root, intervals: CHORD_INTERVALS[quality]! };
    } else if (noteName) {
      const pitch = 12 * (Number(octave) + 1) + parsePitchClass(noteName) + transposeSemitones;
      const duration = Number(durationText);
      notes.push({ pitch, onset, barOffset: onset - barStart, duration, chord });
      onset += duration;
    } else {
      throw new Error(`Score token "${token}" is not a note, a chord or a bar line`);
    }
  }
  return notes;
}
