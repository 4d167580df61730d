import { expect } from '@playwright/test';

import { test } from './support/appPage';
import { openTimerSheet } from './support/bedtimeSteps';

test.beforeEach(async ({ app }) => {
  await app.open();
  await openTimerSheet(app, '1 h');
});

test('an open sheet does not make the page scrollable', async ({ app }) => {
  const scrollHeight = await app.page.evaluate(() => document.body.scrollHeight);

  expect(scrollHeight).toBe(app.page.viewportSize()?.height);
});

test('a tap on the backdrop closes a sheet', async ({ app }) => {
  await app.page.mouse.click(10, 10);

  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('a swipe down on its title closes a sheet', async ({ app }) => {
  await app.page.getByRole('heading', { name: 'Sleep timer' }).hover();

  await app.page.mouse.down();
  await app.page.mouse.move(100, 800, { steps: 20 });
  await app.page.mouse.up();

  await expect(app.page.getByRole('dialog')).toBeHidden();
});
