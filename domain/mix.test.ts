import { appendLayer, findMixNameError, moveLayer, removeLayer, updateLayer } from './mix';

const LAYERS = ['rain', 'fan', 'wind'].reduce(appendLayer, []);

describe('findMixNameError', () => {
  const otherMixes = ['Storm fan', 'Café', 'Straße'].map((name) => ({
    id: name,
    name,
    layers: LAYERS,
  }));

  test.each([
    ['', 'empty'],
    [' \t\u00a0', 'empty'],
    ['a'.repeat(40), null],
    ['a'.repeat(41), 'tooLong'],
    [` ${'a'.repeat(40)} `, null],
    ['🌧'.repeat(40), null],
    ['e\u0301'.repeat(40), null],
    ['storm FAN', 'taken'],
    ['  Storm fan ', 'taken'],
    ['CAFE\u0301', 'taken'],
    ['STRASSE', 'taken'],
    ['Cafe', null],
  ])('%j gives %s', (name, expectedError) => {
    expect(findMixNameError(name, otherMixes)).toBe(expectedError);
  });
});

test('an added layer comes last, at fader 50', () => {
  expect(LAYERS[2]).toEqual({ soundId: 'wind', volume: 50, muted: false, order: 2 });
});

test('moving a layer renumbers the layers', () => {
  expect(moveLayer(LAYERS, 2, 0).map(({ soundId, order }) => `${order} ${soundId}`)).toEqual([
    '0 wind',
    '1 rain',
    '2 fan',
  ]);
});

test('removing a layer renumbers the later layers', () => {
  expect(removeLayer(LAYERS, 'fan').map(({ order }) => order)).toEqual([0, 1]);
});

test('updating a layer keeps the identity of the others', () => {
  expect(updateLayer(LAYERS, 'fan', { volume: 10 })[0]).toBe(LAYERS[0]);
});
