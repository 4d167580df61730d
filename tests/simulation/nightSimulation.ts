import assert from 'node:assert/strict';

import { SECOND_MS } from '@/utils/time';

import type { TestDevice } from '../support/testDevice';
import {
  assertBackstop,
  assertExpectedPlayers,
  assertNoLeaks,
  assertNoVolumeRise,
  assertPlayedTime,
  assertWakeSounds,
  canWakeSound,
  getVolumeTotals,
} from './invariants';
import type { NightEvent } from './nightEvents';

/** Covers a preview, two slow loads and a ramp. */
const SETTLING_MS = 25 * SECOND_MS;
const COARSE_STEP_COUNT = 12;

/** Applies events to a device, and checks the invariants after each event and each time step. */
export class NightSimulation {
  tickDeliveryInterval = 1;
  checkedWakeCount = 0;

  private readonly savedMixIds = new Set<string>();
  private volumes = new Map<unknown, number>();
  private elapsedMs = 0;
  /** The app cannot tell a forward clock change from time that has passed. */
  private clockAdvanceMs = 0;
  private riseAllowedUntilMs = 0;
  private tickCount = 0;

  constructor(readonly device: TestDevice) {}

  get audio() {
    return this.device.nativeAudio;
  }

  async applyEvent(event: NightEvent) {
    if (event.origin === 'user') await this.device.unlock();
    if (event.origin !== 'system') this.allowVolumeRise();
    await event.apply(this);
    await this.device.flush();
    if (this.device.storage.remainingWriteCount <= 0) await this.relaunchApp();
    this.checkVolumes();
    assertNoLeaks(this.device);
    assertBackstop(this.device);
    assertPlayedTime(this.device, this.elapsedMs + this.clockAdvanceMs);
  }

  allowVolumeRise() {
    this.riseAllowedUntilMs = this.elapsedMs + SETTLING_MS;
  }

  async waitForDuration(durationMs: number) {
    const wakeAt = this.device.playback.session?.wake?.occurrence.wakeAt ?? Infinity;
    const msUntilWake = wakeAt - this.device.clock.now();
    // A later pause may be reported after the wake time, where it is a snooze.
    if (msUntilWake > SETTLING_MS && msUntilWake <= durationMs) {
      await this.advanceTime(msUntilWake);
      await this.checkWake();
      await this.advanceTime(durationMs - msUntilWake);
    } else {
      await this.advanceTime(durationMs);
    }
  }

  /** Waits until `leadMs` before the wake time. */
  async waitForWake(leadMs: number) {
    const now = this.device.clock.now();
    const wakeAt = this.device.playback.session?.wake?.occurrence.wakeAt ?? now;
    await this.waitForDuration(Math.max(0, wakeAt - leadMs - now));
  }

  moveClock(offsetMs: number) {
    this.clockAdvanceMs += Math.max(0, offsetMs);
    this.device.clock.move(offsetMs);
  }

  stopSession(choice: 'keepWake' | 'skipWake' | 'cancel') {
    this.device.playback.requestStop();
    const isChoiceRequested = this.device.playback.stopRequest !== null;
    this.device.playback.resolveStopRequest(choice);
    if (!isChoiceRequested || choice === 'skipWake')
      assert.equal(this.device.playback.phase, 'idle');
  }

  saveMix(name: string) {
    const { layers } = this.device.playback.selection;
    void this.device.mixes.saveMix({ name, layers }).then((result) => {
      if (result.status === 'saved') this.savedMixIds.add(result.mix.id);
    });
  }

  deleteNewestMix() {
    const [mix] = this.device.mixes.mixes;
    if (!mix) return;
    this.savedMixIds.delete(mix.id);
    void this.device.mixes.deleteMix(mix.id);
  }

  async relaunchApp({ areReadsFailing = false } = {}) {
    const { device } = this;
    device.forceQuit();
    device.storage.areReadsFailing = areReadsFailing;
    await device.launch();
    device.storage.areReadsFailing = false;
    await device.lock();
    await device.unlock();

    const storedIds = device.mixes.mixes.map(({ id }) => id);
    assert.ok(
      [...this.savedMixIds].every((id) => storedIds.includes(id)),
      'A saved mix is lost.',
    );
    assert.ok(
      ![...device.disk.keys()].some((key) => key.includes('backup')),
      'A record is invalid.',
    );
    assert.ok(
      device.log.entries.every(({ endedAt }) => endedAt !== null),
      'A killed session is open.',
    );
  }

  private async checkWake() {
    const wakeAt = this.device.playback.session?.wake?.occurrence.wakeAt;
    await this.advanceTime(SETTLING_MS);
    // A time-zone change during the wait moves the wake.
    if (wakeAt === undefined || wakeAt > this.device.clock.now()) return;
    if (!canWakeSound(this.device)) return;
    assertWakeSounds(this.device);
    this.checkedWakeCount += 1;
  }

  /** Short steps come first, while ramps run. The long steps after them are late ticks. */
  private async advanceTime(durationMs: number) {
    this.audio.shouldDropTick = () => ++this.tickCount % this.tickDeliveryInterval !== 0;
    const settlingMs = Math.min(durationMs, SETTLING_MS);
    this.runSteps(settlingMs, SECOND_MS);
    this.runSteps(durationMs - settlingMs, Math.ceil(durationMs / COARSE_STEP_COUNT));
    await this.device.flush();

    // A phase change in the last step may have left a player loading.
    const isLoading = this.audio.players.some((player) => player.isLoading);
    if (durationMs >= SETTLING_MS && !isLoading && !this.isRampRunning())
      assertExpectedPlayers(this.device);
  }

  private isRampRunning() {
    return this.device.appState.isForeground() && jest.getTimerCount() > 0;
  }

  private runSteps(durationMs: number, stepMs: number) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      const elapsedMs = Math.min(stepMs, remainingMs);
      this.device.step(elapsedMs);
      this.checkVolumes();
      this.elapsedMs += elapsedMs;
    }
  }

  private checkVolumes() {
    const volumes = getVolumeTotals(this.device);
    const mayRise =
      this.elapsedMs < this.riseAllowedUntilMs || this.device.playback.phase === 'waking';
    if (!mayRise) assertNoVolumeRise(this.volumes, volumes);
    this.volumes = volumes;
  }
}
