import { expect } from '@playwright/test';

import { test, type AppPage } from './support/appPage';

async function openPanel(app: AppPage) {
  await app.open();
  await app.page.addStyleTag({ content: '[data-testid="dev-panel-button"] { display: flex }' });
  await app.getButton('Developer panel').click();
}

test('the dev panel moves the clock', async ({ app }) => {
  await openPanel(app);

  await app.getButton('+1 day').click();

  await expect(app.page.getByRole('heading', { name: /Clock: 1\/10\/2027/ })).toBeVisible();
});

test('the dev panel switches the fake store to an expired subscription', async ({ app }) => {
  await openPanel(app);

  await app.getButton('expired').click();
  await app.getButton('Close').click();
  await app.getButton('Play').click();

  await expect(app.page).toHaveURL('/paywall');
});
