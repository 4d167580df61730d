import { expect } from '@playwright/test';

import { test, type AppPage } from './support/appPage';
import {
  breakSoundFile,
  LOAD_FAILURE_OUTPUT,
  saveTimer,
  startPlayback,
} from './support/bedtimeSteps';

async function getRainVolume(app: AppPage) {
  return (await app.getPlayers())['steady-rain']?.volume;
}

test('Play starts the rain file, which continues past its end', async ({ app }) => {
  await app.open();
  await startPlayback(app);
  const rain = await app.page.evaluateHandle(() =>
    audioElements.find(({ src }) => src.includes('steady-rain'))!,
  );

  const positionSec = await rain.evaluate((element) => {
    element.currentTime = element.duration - 1;
    return element.currentTime;
  });
  await expect
    .poll(() => rain.evaluate(({ currentTime }) => currentTime))
    .toBeLessThan(positionSec / 2);

  await expect.poll(() => app.getPlayers()).toMatchObject({ 'steady-rain': { loop: true } });
  await expect.poll(() => getRainVolume(app)).toBeGreaterThan(0);
  await expect(app.getButton('Pause')).toBeVisible();
});

test('the scene moves only while sound plays', async ({ app }) => {
  const getTransform = () =>
    app.page.getByTestId('scene-motion').evaluate((layer) => getComputedStyle(layer).transform);
  await app.open();
  const restingTransform = await getTransform();
  await app.page.waitForTimeout(300);
  expect(await getTransform()).toBe(restingTransform);

  await app.getButton('Play').click();

  await expect.poll(getTransform).not.toBe(restingTransform);
});

test('the timer lowers the volume, then ends playback', async ({ app }) => {
  await app.open();
  await startPlayback(app);
  await saveTimer(app, '30 min');
  const fullVolume = await getRainVolume(app);

  await app.moveClock(32);
  await expect(app.getButton('Sleep timer, Fading out')).toBeVisible();
  await expect.poll(() => getRainVolume(app)).toBeLessThan(fullVolume / 10);

  await app.moveClock(3);
  await expect.poll(() => app.getPlayers()).toEqual({});
  await expect(app.getButton('Play')).toBeVisible();
  await expect(app.getButton('Stop')).toBeHidden();
});

test.describe('a sound whose file fails to load', () => {
  test.use({ expectedProblem: LOAD_FAILURE_OUTPUT });

  test('is named, and plays on a retry once the file loads', async ({ app }) => {
    await app.open();
    await breakSoundFile(app, 'steady-rain');

    await app.getButton('Play').click();
    await expect(app.getText('Couldn’t play Steady Rain.')).toBeVisible();
    await expect(app.getButton('Play')).toBeVisible();

    await app.page.unrouteAll();
    await app.getButton('Try again').click();
    await expect.poll(() => getRainVolume(app)).toBeGreaterThan(0);
  });
});
