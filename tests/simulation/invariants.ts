import assert from 'node:assert/strict';

import { SECOND_MS } from '@/utils/time';

import { BIRDSONG } from '../support/scenarios';
import type { TestDevice } from '../support/testDevice';

/** The volume of each sound's players, including players that are still loading. */
export function getVolumeTotals(device: TestDevice) {
  const totals = new Map<unknown, number>();
  for (const { source, volume } of device.nativeAudio.players) {
    assert.ok(volume >= 0 && volume <= 1, `The volume of ${source} is ${volume}.`);
    if (source !== 'silence') totals.set(source, (totals.get(source) ?? 0) + volume);
  }
  return totals;
}

export function assertNoVolumeRise(
  previousVolumes: Map<unknown, number>,
  volumes: Map<unknown, number>,
) {
  for (const [source, volume] of volumes) {
    const previousVolume = previousVolumes.get(source) ?? 0;
    assert.ok(
      volume <= previousVolume + 1e-9,
      `${source} rose from ${previousVolume} to ${volume}.`,
    );
  }
}

/** Holds once ramps and previews have finished. It covers "no sound after Stop". */
export function assertExpectedPlayers(device: TestDevice) {
  const { failedSoundIds, phase, selection } = device.playback;
  const sources = device.nativeAudio.players.map(({ source }) => source);
  const layerIds = selection.layers
    .map(({ soundId }) => soundId)
    .filter((id) => !failedSoundIds.includes(id));
  const soundIds = sources.filter((source) => source !== 'silence');

  assert.equal(
    sources.length - soundIds.length,
    phase === 'idle' ? 0 : 1,
    `Control players in ${phase}.`,
  );
  if (phase === 'waking') {
    assert.equal(new Set(soundIds).size, soundIds.length, 'A sound has two players.');
    assert.ok(
      soundIds.every((id) => id === BIRDSONG || layerIds.includes(String(id))),
      `Players: ${soundIds}.`,
    );
  } else {
    const isAudible = phase === 'playing' || phase === 'fading';
    assert.deepEqual(
      soundIds.sort(),
      isAudible ? layerIds.sort() : [],
      `Players in ${phase}: ${soundIds}.`,
    );
    assert.ok(!isAudible || layerIds.length > 0, 'The session shows as playing without a layer.');
  }

  const isEveryPlayerPlaying = device.nativeAudio.players.every(({ isPlaying }) => isPlaying);
  // On a locked phone, nothing reports that a call refused `play()`.
  const isRefusalUnreported =
    !device.appState.isForeground() && device.nativeAudio.focusOwner !== 'app';
  assert.ok(
    phase === 'paused' || isEveryPlayerPlaying || isRefusalUnreported,
    `A player is stopped in ${phase}.`,
  );
}

export function assertNoLeaks(device: TestDevice) {
  for (const { isPlaying, isReleased, listeners, source } of device.nativeAudio.createdPlayers) {
    assert.equal(listeners.size, isReleased ? 0 : 1, `Listeners of ${source}.`);
    assert.ok(!(isReleased && isPlaying), `The released player of ${source} still plays.`);
  }
}

/** False if the settings make the wake silent, or audio focus is lost. */
export function canWakeSound(device: TestDevice) {
  const { failedSoundIds, selection, session } = device.playback;
  const { masterLevel, wake } = device.preferences;
  const playableLayers = selection.layers.filter(
    ({ soundId }) => !failedSoundIds.includes(soundId),
  );
  const isEveryLayerSilent =
    playableLayers.length > 0 && playableLayers.every(({ muted, volume }) => muted || volume === 0);
  const isSilentBySetting =
    masterLevel === 0 ||
    wake.style === 'none' ||
    (session?.wake?.style === 'louder' && isEveryLayerSilent);
  return !isSilentBySetting && device.nativeAudio.focusOwner === 'app';
}

/** Holds at the wake time if `canWakeSound` is true. */
export function assertWakeSounds(device: TestDevice) {
  const { session } = device.playback;
  const volumes = device.getVolumes();
  const wakeVolumes =
    session?.wake?.style === 'birdsong' ? [volumes[BIRDSONG]] : Object.values(volumes);
  assert.ok(
    wakeVolumes.some((volume) => volume > 0),
    `The wake is silent in ${device.playback.phase}.`,
  );
}

export function assertBackstop(device: TestDevice) {
  const { backstop, isLoaded, wake } = device.preferences;
  const now = device.clock.now();
  const scheduledTimes = device.alarmScheduler.getScheduledTimes();
  const sessionWakeAt = device.playback.session?.wake?.occurrence.wakeAt;

  if (backstop && backstop.occurrence.wakeAt > now) {
    assert.deepEqual(scheduledTimes, [backstop.occurrence.wakeAt], 'The backstop shows as armed.');
  }
  if (wake.backstopEnabled && sessionWakeAt !== undefined && sessionWakeAt > now) {
    assert.deepEqual(scheduledTimes, [sessionWakeAt], 'The backstop must match the pending wake.');
  }
  if (isLoaded && !(wake.enabled && wake.backstopEnabled)) {
    assert.deepEqual(scheduledTimes, [], 'The backstop is off.');
  }
}

export function assertPlayedTime(device: TestDevice, elapsedMs: number) {
  let totalPlayedSec = 0;
  for (const { endedAt, playedSec, startedAt } of device.log.entries) {
    totalPlayedSec += playedSec;
    if (endedAt !== null)
      assert.ok(
        playedSec * SECOND_MS <= endedAt - startedAt,
        'An entry played longer than it lasted.',
      );
  }
  assert.ok(
    totalPlayedSec * SECOND_MS <= elapsedMs,
    `${totalPlayedSec} s played in ${elapsedMs} ms.`,
  );
}
