import { expect, type Locator } from '@playwright/test';

import { test, type AppPage } from './support/appPage';

const ADDED_LAYER_VOLUME = 50;
const KEY_STEP = 5;
const GESTURE_WAIT_MS = 400;
const RAMP_WAIT_MS = 1000;

async function addLayer(app: AppPage, name: string) {
  await app.getButton('Add layer').click();
  await app.page.getByRole('searchbox', { name: 'Search sounds' }).fill(name);
  await app.getButton(`Add ${name} to mix`).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

function getFader(app: AppPage, name: string) {
  return app.page.getByRole('slider', { name: `${name} volume` });
}

async function lowerAddedLayer(app: AppPage, name: string, volume: number) {
  for (let value = ADDED_LAYER_VOLUME; value > volume; value -= KEY_STEP) {
    await getFader(app, name).press('ArrowLeft');
  }
  await expect(getFader(app, name)).toHaveAttribute('aria-valuenow', String(volume));
}

function getFaderNames(app: AppPage) {
  return app.page
    .getByRole('slider')
    .evaluateAll((faders) => faders.map((fader) => fader.ariaLabel));
}

async function dragBy(app: AppPage, start: Locator, offsetX: number, offsetY: number) {
  await start.hover();
  const { x, y, width, height } = (await start.boundingBox())!;
  await app.page.mouse.down();
  await app.page.waitForTimeout(GESTURE_WAIT_MS);
  await app.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
  await app.page.waitForTimeout(GESTURE_WAIT_MS);
  await app.page.mouse.up();
}

test.beforeEach(({ app }) => app.open({ path: '/mixer' }));

test('a saved mix plays at the same player volumes after a reload', async ({ app }) => {
  await app.getButton('Play').click();
  await addLayer(app, 'Box Fan');
  await lowerAddedLayer(app, 'Box Fan', 40);
  await addLayer(app, 'Heartbeat');
  await lowerAddedLayer(app, 'Heartbeat', 15);
  await app.getButton('Save mix').click();
  await app.page.getByRole('textbox', { name: 'Mix name' }).fill('Storm fan');
  await app.getButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.page.waitForTimeout(RAMP_WAIT_MS);
  const expectedPlayers = await app.getPlayers();
  expect(Object.keys(expectedPlayers)).toEqual(
    expect.arrayContaining(['steady-rain', 'box-fan', 'heartbeat']),
  );

  await app.reload();
  await app.getButton('Play Storm fan').click();

  await expect.poll(() => app.getPlayers()).toEqual(expectedPlayers);
});

test('dragging a handle reorders the layers', async ({ app }) => {
  await app.getButton('Play Cabin storm').click();

  await dragBy(app, app.getButton('Reorder Steady Rain'), 0, 120);

  await expect
    .poll(() => getFaderNames(app))
    .toEqual(['Cabin Wind volume', 'Steady Rain volume', 'Distant Thunder volume']);
});

test('a drag works after an earlier reorder and a scroll', async ({ app }) => {
  await app.getButton('Play Cabin storm').click();
  await app.getButton('Reorder Distant Thunder').press('ArrowUp');
  await app.page.mouse.wheel(0, 150);
  await app.page.waitForTimeout(GESTURE_WAIT_MS);

  await dragBy(app, app.getButton('Reorder Cabin Wind'), 0, -110);

  await expect
    .poll(() => getFaderNames(app))
    .toEqual(['Steady Rain volume', 'Cabin Wind volume', 'Distant Thunder volume']);
});

test('the arrow keys on a handle reorder the layers', async ({ app }) => {
  await app.getButton('Play Cabin storm').click();

  await app.getButton('Reorder Distant Thunder').press('ArrowUp');

  await expect
    .poll(() => getFaderNames(app))
    .toEqual(['Steady Rain volume', 'Distant Thunder volume', 'Cabin Wind volume']);
});

test('dragging a fader inside the reorderable list changes its volume', async ({ app }) => {
  await app.getButton('Play Cabin storm').click();

  await dragBy(app, getFader(app, 'Cabin Wind'), 150, 0);

  await expect(getFader(app, 'Cabin Wind')).toHaveAttribute('aria-valuenow', '100');
});

test('a tap on the backdrop keeps the typed name', async ({ app }) => {
  const nameField = app.page.getByRole('textbox', { name: 'Mix name' });
  await app.getButton('Save mix').click();
  await nameField.fill('Storm fan');

  await app.page.mouse.click(10, 10);
  await app.getButton('Save').click();

  await expect(app.getButton('Play Storm fan')).toBeVisible();
});
