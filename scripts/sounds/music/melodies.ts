// Public-domain melodies in the notation of `parseScore`. A music box has no dampers, so a rest
// is written as a longer note, and the last note includes the pause before the next verse.

/** Johannes Brahms, Wiegenlied, Op. 49 No. 4 (1868). 3/4. */
export const BRAHMS_WIEGENLIED = `
  G4 G4 | [Eb] Bb4:3 G4 G4:2 | Bb4:4 G4 Bb4 | Eb5:2 D5:3 C5 | [Bb7] C5:2 Bb4:2 F4 G4 |
  Ab4:2 F4:2 F4 G4 | Ab4:4 F4 Ab4 | D5 C5 Bb4:2 D5:2 | [Eb] Eb5:4 Eb4 Eb4 |
  [Ab] Eb5:4 C5 Ab4 | [Eb] Bb4:4 G4 Eb4 | [Bb7] Ab4:2 Bb4:2 C5:2 | [Eb] Bb4:4 Eb4 Eb4 |
  [Ab] Eb5:4 C5 Ab4 | [Eb] Bb4:4 G4 Eb4 | [Bb7] Ab4:2 G4:2 F4:2 | [Eb] Eb4:4`;

/** Franz Schubert, Wiegenlied, D 498 (1816). 4/4. */
export const SCHUBERT_WIEGENLIED = `
  [Ab] C5:2 Eb5:2 [Eb7] Bb4:1.5 C5:0.5 Db5:2 |
  [Ab] C5 C5 Bb4:0.5 Ab4:0.5 G4:0.5 Ab4:0.5 [Eb] Bb4:2 Eb4:2 |
  [Ab] C5:2 Eb5:2 [Eb7] Bb4:1.5 C5:0.5 Db5:2 |
  [Ab] C5 C5 [Eb7] Bb4:0.5 C5:0.5 Db5:0.5 Bb4:0.5 [Ab] Ab4:4 |
  [Eb7] Bb4:3 Bb4 [Ab] C5:1.5 Bb4:0.5 Ab4:2 | Eb5:2 Db5 C5 [Eb] Bb4:2 Eb4:2 |
  [Ab] C5:2 Eb5:2 [Eb7] Bb4:1.5 C5:0.5 Db5:2 |
  [Ab] C5 C5 [Eb7] Bb4:0.5 C5:0.5 Db5:0.5 Bb4:0.5 [Ab] Ab4:4`;

/** Ah! vous dirai-je, maman: French traditional (1761). 2/4. */
export const TWINKLE_TWINKLE = `
  [C] C4:2 C4:2 | G4:2 G4:2 | [F] A4:2 A4:2 | [C] G4:2 G4:2 |
  [Dm] F4:2 F4:2 | [Am] E4:2 E4:2 | [G] D4:2 D4:1.5 E4:0.5 | [C] C4:4 |
  G4:2 G4:2 | [F] F4:2 F4:2 | [C] E4:2 E4:2 | [G] D4:2 D4:2 |
  [Em] G4:2 G4:2 | [Dm] F4:2 F4:2 | [C] E4:2 E4:1.5 F4:0.5 | E4:2 [G] D4:2 |
  [C] C4:2 C4:2 | G4:2 G4:2 | [F] A4:2 A4:2 | [C] G4:2 G4:2 |
  [Dm] F4:2 F4:2 | [C] E4:2 E4:2 | [G7] D4:2 D4:1.5 E4:0.5 | [C] C4:5`;

/** French traditional (18th century). 2/4. */
export const AU_CLAIR_DE_LA_LUNE = `
  [C] C5 C5 C5 D5 | E5:2 [G] D5:2 | [C] C5 E5 [G7] D5 D5 | [C] C5:4 |
  [Am] C5 C5 C5 D5 | [C] E5:2 [G] D5:2 | [Am] C5 E5 [G7] D5 D5 | [C] C5:4 |
  [Dm] D5 D5 D5 D5 | A4:2 A4 A4 | [D7] D5 C5 B4 A4 | [G] G4:4 |
  [C] C5 C5 C5 D5 | E5:2 [G] D5:2 | [Am] C5 E5 [G7] D5 D5 | [C] C5:4`;

/** Franz Gruber (1818). 6/8. */
export const SILENT_NIGHT = `
  [Bb] F4:1.5 G4:0.5 F4 D4:3 | F4:1.5 G4:0.5 F4 D4:3 | [F7] C5:2 C5 A4:3 | [Bb] Bb4:2 Bb4 F4:3 |
  [Eb] G4:2 G4 Bb4:1.5 A4:0.5 G4 | [Bb] F4:1.5 G4:0.5 F4 D4:3 |
  [Eb] G4:2 G4 Bb4:1.5 A4:0.5 G4 | [Bb] F4:1.5 G4:0.5 F4 D4:3 |
  [F7] C5:2 C5 Eb5:1.5 C5:0.5 A4 | [Gm] Bb4:3 D5:3 |
  [Bb] Bb4:1.5 F4:0.5 D4 [F7] F4:1.5 Eb4:0.5 C4 | [Bb] Bb3:4`;

/** Stephen Foster (1862). 6/8. */
export const SLUMBER_MY_DARLING = `
  [Eb] G4 F4 Eb4 [Bb7] F4 G4 F4 | [Eb] Eb4 G4 C5 Bb4:3 |
  [Ab] Eb5 D5 C5 [Eb] Bb4 Ab4 G4 | [Cm] G4 F4 Eb4 [Bb] F4:3 |
  [Eb] G4 F4 Eb4 [Bb7] F4:2 G4:0.5 F4:0.5 | [Eb] Eb4 G4 C5 Bb4:3 |
  [Ab] C5 D5 Eb5 Eb5 Eb4 F4 | [Eb] G4:2 [Bb7] F4:0.5 F4:0.5 [Eb] Eb4:3 |
  [Bb] Bb4:3 [Bb7] F4 Bb4 Ab4 | [Eb] G4:2 Bb4 Eb5:3 | [Bb7] F4:2 F4 F4 Bb4 Ab4 | [Eb] G4:6 |
  [Bb] Bb4:3 [Bb7] F4 Bb4 Ab4 | [Eb] G4 Bb4:2 [Cm] Eb5:3 | [Bb] D5:2 D5 [F7] C5 D5 C5 |
  [Bb] Bb4:6 |
  [Eb] G4 F4 Eb4 [Bb7] F4 G4 F4 | [Eb] Eb4 G4 C5 Bb4:2.5 Bb4:0.5 |
  [Ab] Eb5 D5 C5 [Eb] Bb4:2 Ab4:0.5 G4:0.5 | [Cm] G4 F4 Eb4 [Bb] F4:3 |
  [Eb] G4 F4 Eb4 [Bb7] F4 G4 F4 | [Eb] Eb4 G4 C5 Bb4:2.5 Bb4:0.5 |
  [Ab] C5:2 D5:0.5 Eb5:0.5 Eb5 Eb4 F4 | [Eb] G4:1.5 Ab4:0.5 [Bb7] F4 [Eb] Eb4:4`;

/** James R. Murray (1887). 3/4. */
export const AWAY_IN_A_MANGER = `
  C5:2 | [F] C5:3 Bb4 A4:2 | A4:2 G4:2 F4:2 | [Bb] F4:2 E4:2 D4:2 | [F] C4:4 C4:2 |
  [C7] C4:3 D4 C4:2 | C4:2 G4:2 E4:2 | [F] D4:2 C4:2 F4:2 | A4:4 C5:2 |
  C5:3 Bb4 A4:2 | [Dm] A4:2 G4:2 F4:2 | [Bb] F4:2 E4:2 D4:2 | [F] C4:4 C4:2 |
  [Gm] Bb4:3 A4 G4:2 | [F] A4:2 G4:2 F4:2 | [Gm] G4:2 D4:2 [C7] E4:2 | [F] F4:5`;

/** Ar hyd y nos: Welsh traditional (1794 edition). 4/4. */
export const ALL_THROUGH_THE_NIGHT = `
  [Bb] Bb4:3 A4 [Gm] G4:2 Bb4:2 | [Cm] C5:3 Bb4 [F] A4:2 F4:2 | [Eb] G4:4 [F7] A4:3 A4 |
  [Bb] Bb4:8 |
  Bb4:3 A4 [Gm] G4:2 Bb4:2 | [Cm] C5:3 Bb4 [F] A4:2 F4:2 | [Eb] G4:4 [F7] A4:3 A4 | [Bb] Bb4:8 |
  [Eb] Eb5:2 [Bb] D5:2 [Cm] Eb5:2 [Bb] F5:2 | [Eb] G5:2 [Bb] F5:2 [Cm] Eb5:2 [Bb] D5:2 |
  [Cm] Eb5:2 [Bb] D5:2 [F] C5:2 [Gm] Bb4:2 | [Bb] D5:2 C5:2 [F] Bb4:2 A4:2 |
  [Bb] Bb4:3 A4 [Gm] G4:2 Bb4:2 | [Cm] C5:3 Bb4 [F] A4:2 F4:2 | [Eb] G4:4 [F7] A4:3 A4 |
  [Bb] Bb4:6`;
