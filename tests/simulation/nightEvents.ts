import * as fc from 'fast-check';

import type { TimerSetting } from '@/domain/timer';
import { WAKE_STYLES } from '@/domain/wake';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { RAIN, STORM_FAN } from '../support/scenarios';
import type { NightSimulation } from './nightSimulation';

export interface NightEvent {
  name: string;
  parameter: unknown;
  /** A `user` event unlocks the phone first. It and a `resume` event may raise a volume. */
  origin: 'user' | 'resume' | 'system';
  apply(simulation: NightSimulation): unknown;
}

function defineEvent<Parameter>(
  name: string,
  origin: NightEvent['origin'],
  parameterArbitrary: fc.Arbitrary<Parameter>,
  apply: (simulation: NightSimulation, parameter: Parameter) => unknown,
): fc.Arbitrary<NightEvent> {
  return parameterArbitrary.map((parameter) => ({
    name,
    parameter,
    origin,
    apply: (simulation) => apply(simulation, parameter),
    [fc.toStringMethod]: () => `${name}(${JSON.stringify(parameter) ?? ''})`,
  }));
}

const noParameter = fc.constant(undefined);
const levelArbitrary = fc.integer({ min: 0, max: 100 });
const soundIdArbitrary = fc.constantFrom(
  RAIN,
  'box-fan',
  'heartbeat',
  'pink-noise',
  'womb',
  'brown-noise',
);
const fadeLengthArbitrary = fc.constantFrom(2, 5, 10);

export const timerArbitrary: fc.Arbitrary<TimerSetting> = fc.oneof(
  fc.record({ mode: fc.constant('allNight'), fadeMin: fadeLengthArbitrary }),
  fc.record({
    mode: fc.constant('duration'),
    minutes: fc.constantFrom(15, 30, 120, 435),
    fadeMin: fadeLengthArbitrary,
  }),
);

export const wakeSettingArbitrary = fc.record({
  enabled: fc.constantFrom(true, true, true, false),
  time: fc.constantFrom('06:45', '23:10', '23:40', '00:00', '01:30', '02:30'),
  style: fc.constantFrom(...WAKE_STYLES),
  backstopEnabled: fc.boolean(),
});

const USER_EVENTS = [
  defineEvent('play', 'user', noParameter, ({ device }) => device.playback.play()),
  defineEvent('pause', 'user', noParameter, ({ device }) => device.playback.pause()),
  defineEvent(
    'stop',
    'user',
    fc.constantFrom('keepWake', 'skipWake', 'cancel'),
    (simulation, choice) => simulation.stopSession(choice),
  ),
  defineEvent('playSound', 'user', soundIdArbitrary, ({ device }, id) =>
    device.playback.playSound(id),
  ),
  defineEvent('playMix', 'user', noParameter, ({ device }) => device.playback.playMix(STORM_FAN)),
  defineEvent('playLast', 'user', noParameter, ({ device }) => device.playback.playLastSelection()),
  defineEvent('preview', 'user', soundIdArbitrary, ({ device }, id) =>
    device.playback.playPreview(id),
  ),
  defineEvent('addLayer', 'user', soundIdArbitrary, ({ device }, id) =>
    device.playback.addLayer(id),
  ),
  defineEvent('removeLayer', 'user', soundIdArbitrary, ({ device }, id) => {
    device.playback.removeLayer(id);
    device.playback.resolveStopRequest('keepWake');
  }),
  defineEvent('mute', 'user', soundIdArbitrary, ({ device }, id) =>
    device.playback.toggleLayerMuted(id),
  ),
  defineEvent(
    'fader',
    'user',
    fc.tuple(soundIdArbitrary, levelArbitrary),
    ({ device }, [id, level]) => device.playback.setLayerVolume(id, level),
  ),
  defineEvent('master', 'user', levelArbitrary, ({ device }, masterLevel) =>
    device.preferences.update({ masterLevel }),
  ),
  defineEvent('saveTimer', 'user', timerArbitrary, ({ device }, timer) =>
    device.playback.saveTimer(timer),
  ),
  defineEvent(
    'saveWake',
    'user',
    wakeSettingArbitrary,
    ({ device }, wake) => void device.wake.saveWake(wake),
  ),
  defineEvent('saveMix', 'user', fc.nat(5), (simulation, index) =>
    simulation.saveMix(`Mix ${index}`),
  ),
  defineEvent('deleteMix', 'user', noParameter, (simulation) => simulation.deleteNewestMix()),
  defineEvent('clearLog', 'user', noParameter, ({ device }) => void device.log.clear()),
];

const AUDIO_EVENTS = [
  defineEvent('lockScreenPause', 'system', noParameter, ({ audio }) =>
    audio.pressLockScreenPause(),
  ),
  defineEvent('lockScreenPlay', 'resume', noParameter, ({ audio }) => audio.pressLockScreenPlay()),
  defineEvent('headsetPause', 'system', noParameter, ({ audio }) => audio.pressHeadsetPause()),
  defineEvent('removeHeadphones', 'system', noParameter, ({ audio }) => audio.removeHeadphones()),
  defineEvent('beginCall', 'system', noParameter, ({ audio }) => audio.beginCall()),
  defineEvent('endCall', 'resume', fc.constantFrom(true, true, false), ({ audio }, shouldResume) =>
    audio.endCall({ shouldResume }),
  ),
  defineEvent('shortCall', 'resume', fc.nat(10 * MINUTE_MS), async (simulation, durationMs) => {
    simulation.audio.beginCall();
    await simulation.waitForDuration(durationMs);
    simulation.allowVolumeRise();
    simulation.audio.endCall({ shouldResume: true });
  }),
  defineEvent(
    'otherApp',
    'system',
    noParameter,
    ({ audio }) => audio.focusOwner === 'app' && audio.playOtherApp(),
  ),
  defineEvent(
    'mediaReset',
    'system',
    noParameter,
    ({ audio }) => audio.platform === 'ios' && audio.resetMediaServices(),
  ),
  defineEvent(
    'loadDelay',
    'system',
    fc.nat(5 * SECOND_MS),
    ({ audio }, delayMs) => (audio.loadDelayMs = delayMs),
  ),
  defineEvent(
    'loadFailures',
    'system',
    fc.tuple(soundIdArbitrary, fc.nat(2)),
    ({ audio }, [id, count]) => audio.remainingLoadFailures.set(id, count),
  ),
  defineEvent(
    'deliverEveryNthTick',
    'system',
    fc.constantFrom(1, 2, 10),
    (simulation, interval) => (simulation.tickDeliveryInterval = interval),
  ),
];

const DEVICE_EVENTS = [
  defineEvent(
    'moveClock',
    'system',
    fc.integer({ min: -2 * HOUR_MS, max: 2 * HOUR_MS }),
    (simulation, offsetMs) => simulation.moveClock(offsetMs),
  ),
  defineEvent(
    'timeZone',
    'system',
    fc.constantFrom('America/Chicago', 'America/Halifax', 'Asia/Tokyo'),
    ({ device }, zone) => device.clock.setTimeZone(zone),
  ),
  defineEvent(
    'writesFail',
    'system',
    fc.boolean(),
    ({ device }, isFailing) => (device.storage.areWritesFailing = isFailing),
  ),
  defineEvent(
    'billing',
    'system',
    fc.constantFrom('offline', 'slow', 'expired', 'active'),
    ({ device }, mode) => device.billing.setMode(mode),
  ),
  defineEvent(
    'alarmMode',
    'system',
    fc.constantFrom('accept', 'deny', 'error'),
    ({ device }, mode) => device.alarmScheduler.setMode(mode),
  ),
  defineEvent('forceQuit', 'system', fc.boolean(), (simulation, areReadsFailing) =>
    simulation.relaunchApp({ areReadsFailing }),
  ),
  defineEvent(
    'killAfterWrites',
    'system',
    fc.integer({ min: 1, max: 6 }),
    ({ device }, count) => (device.storage.remainingWriteCount = count),
  ),
];

const waitDurationArbitrary = fc.oneof(
  fc.nat(600),
  fc.nat(15 * SECOND_MS),
  fc.nat(20 * MINUTE_MS),
  fc.nat(3 * HOUR_MS),
);

const TIME_EVENTS = [
  defineEvent('wait', 'system', waitDurationArbitrary, (simulation, durationMs) =>
    simulation.waitForDuration(durationMs),
  ),
  defineEvent('lock', 'system', noParameter, ({ device }) => device.lock()),
  defineEvent('waitForWake', 'system', fc.nat(25 * MINUTE_MS), (simulation, leadMs) =>
    simulation.waitForWake(leadMs),
  ),
];

export const nightEventArbitrary = fc.oneof(
  { arbitrary: fc.oneof(...USER_EVENTS), weight: 6 },
  { arbitrary: fc.oneof(...AUDIO_EVENTS), weight: 5 },
  { arbitrary: fc.oneof(...DEVICE_EVENTS), weight: 2 },
  { arbitrary: fc.oneof(...TIME_EVENTS), weight: 7 },
);
