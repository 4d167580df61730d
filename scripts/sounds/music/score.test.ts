import { parseScore } from './score';

test('a note name gives its MIDI pitch', () => {
  expect(parseScore('C4 Bb4 C5').map(({ pitch }) => pitch)).toEqual([60, 70, 72]);
});

test('transposeSemitones raises every pitch', () => {
  expect(parseScore('C4 Bb4', 2).map(({ pitch }) => pitch)).toEqual([62, 72]);
});

test('a note starts when the previous note ends', () => {
  expect(parseScore('C4 Bb4:3 | C5').map(({ onset }) => onset)).toEqual([0, 1, 4]);
});

test('a bar line resets barOffset', () => {
  expect(parseScore('C4 Bb4:3 | C5').map(({ barOffset }) => barOffset)).toEqual([0, 1, 0]);
});

test('an unknown token is named in the error', () => {
  expect(() => parseScore('C4 H4')).toThrow('Score token "H4"');
});
