import { expect } from '@playwright/test';

import catalog from '@/data/sound-catalog.json';
import { SOUND_FAMILIES } from '@/domain/sound';

import type { AppPage } from '../support/appPage';
import {
  breakSoundFile,
  LOAD_FAILURE_OUTPUT,
  playWithWake,
  saveTimer,
  saveWake,
  startPlayback,
} from '../support/bedtimeSteps';
import type { ScreenState } from './screenState';

const MINUTES_PER_DAY = 24 * 60;

const SCENE_STATES = SOUND_FAMILIES.map((family): ScreenState => ({
  name: `now-playing-scene-${family}`,
  async enter(app) {
    const sound = catalog.find((candidate) => candidate.family === family);
    if (!sound) throw new Error(`The catalog has no sound with family=${family}`);
    await app.page.evaluate(
      (soundId) => devControls.stores.playbackStore.getState().playSound(soundId),
      sound.id,
    );
    await expect(app.getButton('Pause')).toBeVisible();
  },
}));

export const NOW_PLAYING_STATES: ScreenState[] = [
  {
    name: 'now-playing-first-launch',
    isCapturedAtAllSizes: true,
    enter: (app) => expect(app.getButton('Play')).toBeInViewport({ ratio: 1 }),
  },
  { name: 'now-playing-sound', enter: startPlayback },
  ...SCENE_STATES,
  {
    name: 'now-playing-mix',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await saveTimer(app, '1 h');
      await playWithWake(app);
      await playMix(app, 'Storm fan');
      await app.moveClock(18);
      await expect(app.getButton('Sleep timer, 42 min left')).toBeVisible();
    },
  },
  {
    name: 'now-playing-long-name',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await saveTimer(app, '8 h');
      await playMix(app, 'Rain on the cabin roof with a slow storm');
      await app.moveClock(12);
      await expect(app.getButton('Sleep timer, 7 h 48 min left')).toBeVisible();
    },
  },
  {
    name: 'now-playing-wake-set',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await saveTimer(app, '30 min');
      await saveWake(app);
      await expect(app.getText('Starts when you press Play')).toBeVisible();
    },
  },
  {
    name: 'now-playing-paused',
    async enter(app) {
      await saveTimer(app, '2 h');
      await startPlayback(app);
      await app.moveClock(25);
      await app.getButton('Pause').click();
      await expect(app.getText('Paused')).toBeVisible();
    },
  },
  {
    name: 'now-playing-interrupted',
    async enter(app) {
      await playWithWake(app);
      await interruptSession(app);
      await expect(app.getText(/on hold until sound resumes/)).toBeVisible();
    },
  },
  {
    name: 'now-playing-fading',
    async enter(app) {
      await saveTimer(app, '30 min');
      await startPlayback(app);
      await app.moveClock(32);
      await expect(app.getButton('Sleep timer, Fading out')).toBeVisible();
    },
  },
  {
    name: 'now-playing-standby',
    async enter(app) {
      await saveTimer(app, '30 min');
      await playWithWake(app);
      await app.moveClock(90);
      await expect(app.getText('Silent until 6:40 AM')).toBeVisible();
    },
  },
  {
    name: 'now-playing-waking',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await playWithWake(app);
      await app.moveClock(7 * 60 + 50);
      await expect(app.getText('Birdsong is rising')).toBeVisible();
    },
  },
  {
    name: 'now-playing-error',
    expectedProblem: LOAD_FAILURE_OUTPUT,
    async enter(app) {
      await breakSoundFile(app, 'steady-rain');
      await app.getButton('Play').click();
      await expect(app.getText('Couldn’t play Steady Rain.')).toBeVisible();
    },
  },
  {
    name: 'now-playing-trial-ending',
    async enter(app) {
      await app.moveClock(6.5 * MINUTES_PER_DAY);
      await expect(app.getButton('1 day left in trial')).toBeVisible();
    },
  },
  {
    name: 'now-playing-stop-confirmation',
    async enter(app) {
      await playWithWake(app);
      await app.getButton('Stop').click();
      await expect(app.getButton('Stop sound, keep wake')).toBeVisible();
    },
  },
  {
    name: 'now-playing-deleted-mix',
    async enter(app) {
      await playMix(app, 'Storm fan');
      await app.getButton('Stop').click();
      await app.getButton('Same as last night').click();
      await expect(app.getText('Mix was deleted — playing saved layers')).toBeVisible();
    },
  },
  {
    name: 'night-screen',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await playWithWake(app);
      await app.moveClock(3 * 60 + 11);
      await app.getButton('Night screen').click();
      await expect(app.getText('Tap anywhere to return')).toBeVisible();
    },
  },
];

/** Plays a mix that is not among the saved ones, which is how a deleted mix looks afterwards. */
async function playMix(app: AppPage, name: string) {
  const layers = ['steady-rain', 'box-fan', 'heartbeat'].map((soundId, order) => ({
    soundId,
    order,
    volume: 50,
    muted: false,
  }));
  await app.page.evaluate((mix) => devControls.stores.playbackStore.getState().playMix(mix), {
    id: 'storm-fan',
    name,
    layers,
  });
}

/** A browser has no audio focus to lose, so this sets the state that a call leaves. */
async function interruptSession(app: AppPage) {
  await app.page.evaluate(() => audioElements.forEach((element) => element.pause()));
  await expect(app.getButton('Play')).toBeVisible();
  await app.page.evaluate(() =>
    devControls.stores.playbackStore.setState(({ session }) => ({
      phase: 'paused',
      session: session && { ...session, isInterrupted: true },
    })),
  );
}
