import { loadStores } from '@/bootstrap/loadStores';
import { createFakeAlarmScheduler } from '@/dev/alarm.fake';
import { createFakeAppState } from '@/dev/appState.fake';
import { FakeNativeAudio } from '@/dev/audio.fake';
import { createFakeBilling } from '@/dev/billing.fake';
import { createMovableClock } from '@/dev/clock.fake';
import { createFakeDisplay } from '@/dev/display.fake';
import { createFakeSecureStorage } from '@/dev/secureStorage.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { createFakeWakeNotice } from '@/dev/wakeNotice.fake';
import type { AppStores } from '@/stores/appStores';
import { SECOND_MS } from '@/utils/time';

// Captured before any test installs fake timers.
const realSetImmediate = setImmediate;

/** Saturday, 11 PM, in the time zone that jest.config.js sets. */
export const BEDTIME = new Date('2027-01-09T23:00:00-05:00').getTime();

interface TestDeviceOptions {
  platform?: FakeNativeAudio['platform'];
  now?: number;
}

/**
 * A phone made of fakes, on which the real stores and adapters run. Time passes only in `advance`,
 * and JS timers are frozen while it is locked.
 */
export class TestDevice {
  readonly clock;
  readonly billing;
  readonly disk = new Map<string, string>();
  readonly secureStorage = createFakeSecureStorage();
  readonly alarmScheduler = createFakeAlarmScheduler();
  readonly wakeNotice = createFakeWakeNotice();
  readonly display = createFakeDisplay();
  // These belong to the app's process, so `forceQuit` replaces them.
  appState = createFakeAppState();
  storage = createFakeStorage(this.disk);
  nativeAudio: FakeNativeAudio;
  stores!: AppStores;

  private frozenTimerMs = 0;

  constructor({ platform = 'android', now = BEDTIME }: TestDeviceOptions = {}) {
    jest.useFakeTimers();
    this.clock = createMovableClock({
      now: () => now,
      getTimeZone: () => 'America/New_York',
      uses24HourClock: () => false,
    });
    this.billing = createFakeBilling(this.clock);
    this.nativeAudio = new FakeNativeAudio(platform);
  }

  get playback() {
    return this.stores.playbackStore.getState();
  }

  get preferences() {
    return this.stores.preferencesStore.getState();
  }

  get mixes() {
    return this.stores.mixesStore.getState();
  }

  get log() {
    return this.stores.sessionLogStore.getState();
  }

  get wake() {
    return this.stores.wakeStore.getState();
  }

  get messageTexts() {
    return this.stores.messageStore.getState().messages.map(({ text }) => text);
  }

  /** The volume of each playing player except the silent control player, by sound id. */
  getVolumes(): Record<string, number> {
    const players = this.nativeAudio.createdPlayers.filter(
      (player) => player.isPlaying && player.source !== 'silence',
    );
    return Object.fromEntries(players.map((player) => [player.source, player.volume]));
  }

  async launch() {
    this.stores = await loadStores({ ...this });
    await this.flush();
    return this;
  }

  forceQuit() {
    jest.clearAllTimers();
    this.storage.remainingWriteCount = 0;
    this.storage = createFakeStorage(this.disk);
    this.appState = createFakeAppState();
    this.nativeAudio = new FakeNativeAudio(this.nativeAudio.platform);
  }

  async relaunch() {
    this.forceQuit();
    return this.launch();
  }

  async lock() {
    this.appState.setForeground(false);
    await this.flush();
  }

  async unlock() {
    this.appState.setForeground(true);
    jest.advanceTimersByTime(Math.min(this.frozenTimerMs, 10 * SECOND_MS));
    this.frozenTimerMs = 0;
    await this.flush();
  }

  /** Delivers status events and settles promises, without time passing. */
  async flush() {
    this.nativeAudio.advance(0);
    await new Promise((resolve) => realSetImmediate(resolve));
    this.nativeAudio.advance(0);
  }

  /** Each step gives a playing control player one tick. A longer `stepMs` makes ticks sparser. */
  async advance(durationMs: number, stepMs = SECOND_MS) {
    await this.flush();
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      this.step(Math.min(stepMs, remainingMs));
    }
    await this.flush();
  }

  /** Advances to the next time that the New York clock reads `time` ("HH:mm" or "HH:mm:ss"). */
  async advanceTo(time: string, stepMs?: number) {
    await this.advance(this.getNextInstant(time) - this.clock.now(), stepMs);
  }

  getNextInstant(time: string) {
    const [hour, minute, second = 0] = time.split(':').map(Number);
    const date = new Date(this.clock.now());
    if (date.setHours(hour, minute, second, 0) < this.clock.now()) date.setDate(date.getDate() + 1);
    return date.getTime();
  }

  step(elapsedMs: number) {
    this.clock.move(elapsedMs);
    if (this.appState.isForeground()) jest.advanceTimersByTime(elapsedMs);
    else this.frozenTimerMs += elapsedMs;
    this.nativeAudio.advance(elapsedMs);
  }
}

export function launchDevice(options?: TestDeviceOptions) {
  return new TestDevice(options).launch();
}
