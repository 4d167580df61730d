import { expect } from '@playwright/test';

import catalog from '@/data/sound-catalog.json';
import { SOUND_FAMILIES } from '@/domain/sound';

import { test } from './support/appPage';

for (const family of SOUND_FAMILIES) {
  test(`every sound of the ${family} family plays from the Library`, async ({ app }) => {
    await app.open({ path: '/library' });

    for (const { id, name } of catalog.filter((sound) => sound.family === family)) {
      await app.page.getByRole('searchbox').fill(`${name} ${family}`);
      await app.getButton(`Play ${name}`).click();
      await expect.poll(() => app.getPlayers()).toHaveProperty(id);
    }
  });
}
