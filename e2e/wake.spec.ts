import { expect } from '@playwright/test';

import { test } from './support/appPage';

test('without a native picker, the wake time still saves after a tap on its digits', async ({
  app,
}) => {
  await app.open();
  await app.getButton(/^Gentle wake/).click();

  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /7:00 AM/ })
    .click();
  await app.getButton('One hour later').click();
  await app.getButton('Save').click();

  await expect(app.getButton(/^Gentle wake.*8:00/)).toBeVisible();
});
