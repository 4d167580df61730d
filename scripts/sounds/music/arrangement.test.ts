import { arrangeVerses } from './arrangement';
import { parseScore } from './score';

test('a score gives each note its pitch and onset', () => {
  expect(parseScore('C4 Bb4:3 | C5', 2)).toMatchObject([
    { pitch: 62, onset: 0 },
    { pitch: 72, onset: 1 },
    { pitch: 74, onset: 4, barOffset: 0 },
  ]);
});

test('an unknown token is named in the error', () => {
  expect(() => parseScore('C4 H4')).toThrow('Score token "H4"');
});

test('the accompaniment plays the chord tones in the order of the pattern', () => {
  const { plucks } = arrangeVerses(parseScore('[F] A5:4 | F5:20'), ['01.3']);
  const accompaniment = plucks.filter(({ onset, pitch }) => onset < 3.1 && pitch < 77);
  expect(accompaniment.slice(0, 3).map(({ pitch }) => pitch)).toEqual([53, 60, 69]);
});

test('a pickup has no accompaniment', () => {
  const { plucks } = arrangeVerses(parseScore('C5:2 | [F] F5:20'), ['01']);
  expect(plucks.filter(({ onset }) => onset < 1).map(({ pitch }) => pitch)).toEqual([72]);
});
