import { arrangeVerses } from './arrangement';
import { parseScore } from './score';

test('the accompaniment plays the chord tones in the order of the pattern', () => {
  const { plucks } = arrangeVerses(parseScore('[F] A5:4 | F5:20'), ['01.3']);
  const accompaniment = plucks.filter(({ onset, pitch }) => onset < 3.1 && pitch < 77);
  expect(accompaniment.slice(0, 3).map(({ pitch }) => pitch)).toEqual([53, 60, 69]);
});

test('a pickup has no accompaniment', () => {
  const { plucks } = arrangeVerses(parseScore('C5:2 | [F] F5:20'), ['01']);
  expect(plucks.filter(({ onset }) => onset < 1).map(({ pitch }) => pitch)).toEqual([72]);
});
