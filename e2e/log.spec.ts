import { expect } from '@playwright/test';

import { test } from './support/appPage';

const SESSION_COUNT = 300;
/** Long enough for the list to mount several batches of rows. */
const BATCH_WAIT_MS = 3000;

test('a long log keeps only the rows near the viewport after a new session', async ({ app }) => {
  await app.open({ path: '/log' });
  await app.addSampleData();
  await app.page.evaluate((sessionCount) => {
    const { sessionLogStore } = devControls.stores;
    const [entry] = sessionLogStore.getState().entries;
    sessionLogStore.setState({
      entries: Array.from({ length: sessionCount }, (_, index) => ({ ...entry!, id: `${index}` })),
    });
  }, SESSION_COUNT);
  await app.page.waitForTimeout(BATCH_WAIT_MS);

  await app.page.evaluate(() => devControls.stores.playbackStore.getState().play());
  await expect(app.getText('In progress')).toBeVisible();
  await app.page.waitForTimeout(BATCH_WAIT_MS);

  expect(await app.page.getByRole('group').count()).toBeLessThan(40);
});
