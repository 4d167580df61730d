import { DEFAULT_WAKE, type WakeSetting } from './wake';
import { findWakeWarning, type WakeConditions } from './wakeWarning';

const RAIN = { soundId: 'steady-rain', volume: 100, muted: false, order: 0 };
const MUTED_FAN = { soundId: 'box-fan', volume: 50, muted: true, order: 1 };

function findWarning(wake: Partial<WakeSetting>, conditions: Partial<WakeConditions> = {}) {
  return findWakeWarning({
    wake: { ...DEFAULT_WAKE, enabled: true, ...wake },
    isQuietBeforeWake: false,
    masterLevel: 75,
    layers: [RAIN],
    ...conditions,
  });
}

test('a wake that is off has no warning', () => {
  expect(findWarning({ enabled: false }, { masterLevel: 0 })).toBeNull();
});

test('None after a timer cannot wake anyone', () => {
  expect(findWarning({ style: 'none' }, { isQuietBeforeWake: true })).toBe('noWakeSound');
});

test('None after a timer has no warning with a backstop', () => {
  const wake = { style: 'none', backstopEnabled: true } as const;
  expect(findWarning(wake, { isQuietBeforeWake: true })).toBeNull();
});

test('Louder at level 100 has no headroom', () => {
  expect(findWarning({ style: 'louder' }, { masterLevel: 100 })).toBe('noHeadroom');
});

test('Louder at level 100 can rise after a timer', () => {
  const conditions = { masterLevel: 100, isQuietBeforeWake: true };
  expect(findWarning({ style: 'louder' }, conditions)).toBeNull();
});

test.each(['birdsong', 'louder'] as const)('%s is too low up to level 10', (style) => {
  expect(findWarning({ style }, { masterLevel: 10 })).toBe('volumeTooLow');
  expect(findWarning({ style }, { masterLevel: 11 })).toBeNull();
});

test('Louder cannot raise layers that are all muted or at 0', () => {
  const layers = [{ ...RAIN, volume: 0 }, MUTED_FAN];
  expect(findWarning({ style: 'louder' }, { layers })).toBe('layersMuted');
});

test('Louder needs only one audible layer', () => {
  expect(findWarning({ style: 'louder' }, { layers: [RAIN, MUTED_FAN] })).toBeNull();
});

test('Birdsong does not depend on the layers', () => {
  expect(findWarning({ style: 'birdsong' }, { layers: [MUTED_FAN] })).toBeNull();
});
