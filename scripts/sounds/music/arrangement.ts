import type { Chord, ScoreNote } from './score';

export interface Pluck {
  /** MIDI note number. */
  pitch: number;
  /** In eighth notes, with the slowing at the end of each verse applied. */
  onset: number;
  levelDb: number;
}

export interface Arrangement {
  plucks: Pluck[];
  /** In eighth notes. */
  duration: number;
}

const BASS_VOICE = 0;
const LOWEST_BASS_PITCH = 53;
const LOWEST_UPPER_PITCH = 60;
/** An accompanying note any closer below the melody would clash with it or hide it. */
const MIN_MELODY_INTERVAL = 3;
const BASS_LEVEL_DB = -6;
const UPPER_LEVEL_DB = -11;
const SHORT_NOTE_LEVEL_DB = -2;
/** The bass leads the melody slightly, as it does in a rolled chord. */
const BASS_LEAD = 0.05;
const FINAL_ROLL_INTERVAL = 0.22;
const RITARDANDO_DURATION = 10;
/** Fraction by which an eighth note has lengthened at the end of a verse. */
const RITARDANDO_DEPTH = 0.3;

/** The root in the bass, then three chord tones in ascending order. */
function voiceChord({ root, intervals }: Chord): number[] {
  const bass = LOWEST_BASS_PITCH + ((root - (LOWEST_BASS_PITCH % 12) + 12) % 12);
  const voices = [bass];
  for (let pitch = Math.max(LOWEST_UPPER_PITCH, bass + 3); voices.length < 4; pitch++) {
    if (intervals.includes((pitch - bass) % 12)) voices.push(pitch);
  }
  return voices;
}

function accompanyNote(note: ScoreNote, isChordChange: boolean, pattern: string): Pluck[] {
  if (!note.chord) return [];
  const voices = voiceChord(note.chord);
  const plucks: Pluck[] = [];
  for (let step = Math.ceil(note.barOffset); step < note.barOffset + note.duration; step++) {
    const isOnChange = isChordChange && step === note.barOffset;
    const symbol = pattern.charAt(step % pattern.length);
    if (symbol === '.' && !isOnChange) continue;
    const voice = isOnChange ? BASS_VOICE : Number(symbol);
    const pitch = voices[voice]!;
    if (note.pitch - pitch < MIN_MELODY_INTERVAL) continue;
    const onset = note.onset + step - note.barOffset;
    plucks.push(
      voice === BASS_VOICE
        ? { pitch, onset: onset - BASS_LEAD, levelDb: BASS_LEVEL_DB }
        : { pitch, onset, levelDb: UPPER_LEVEL_DB },
    );
  }
  return plucks;
}

function rollFinalChord({ chord, pitch, onset }: ScoreNote): Pluck[] {
  const voices = chord ? voiceChord(chord) : [];
  return voices
    .filter((voicePitch) => pitch - voicePitch >= MIN_MELODY_INTERVAL)
    .map((voicePitch, voice, rolled) => ({
      pitch: voicePitch,
      onset: onset - (rolled.length - voice) * FINAL_ROLL_INTERVAL,
      levelDb: voice === BASS_VOICE ? BASS_LEVEL_DB : UPPER_LEVEL_DB,
    }));
}

function arrangeVerse(score: ScoreNote[], pattern: string): Arrangement {
  const finalNote = score.at(-1)!;
  const duration = finalNote.onset + finalNote.duration;
  const applyRitardando = (onset: number): number => {
    const elapsed = Math.max(0, onset - (duration - RITARDANDO_DURATION));
    return onset + (RITARDANDO_DEPTH * elapsed ** 2) / (2 * RITARDANDO_DURATION);
  };
  const plucks = score.flatMap((note, index) => [
    { pitch: note.pitch, onset: note.onset, levelDb: note.duration < 2 ? SHORT_NOTE_LEVEL_DB : 0 },
    ...(note === finalNote
      ? rollFinalChord(note)
      : accompanyNote(note, note.chord !== score[index - 1]?.chord, pattern)),
  ]);
  return {
    plucks: plucks.map((pluck) => ({ ...pluck, onset: applyRitardando(pluck.onset) })),
    duration: applyRitardando(duration),
  };
}

/**
 * Plays `score` once for each accompaniment pattern. A pattern has one character per eighth note
 * of a bar: `0` is the bass, `1` to `3` are the chord tones above it, and `.` is a rest.
 */
export function arrangeVerses(score: ScoreNote[], patterns: readonly string[]): Arrangement {
  const plucks: Pluck[] = [];
  let duration = 0;
  for (const pattern of patterns) {
    const verse = arrangeVerse(score, pattern);
    for (const pluck of verse.plucks) plucks.push({ ...pluck, onset: duration + pluck.onset });
    duration += verse.duration;
  }
  return { plucks, duration };
}
