import { expect } from '@playwright/test';

import { LIBRARY_STATES } from './library';
import { LOG_STATES } from './log';
import { MIXER_STATES } from './mixer';
import { NOW_PLAYING_STATES } from './nowPlaying';
import { PAYWALL_STATES } from './paywall';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settings';
import { SHEET_STATES } from './sheets';

export const ALL_STATES: ScreenState[] = [
  ...NOW_PLAYING_STATES,
  ...SHEET_STATES,
  ...LIBRARY_STATES,
  ...MIXER_STATES,
  ...LOG_STATES,
  ...SETTINGS_STATES,
  ...PAYWALL_STATES,
  {
    name: 'not-found',
    openOptions: { path: '/missing' },
    enter: (app) => expect(app.getButton('Go to Home')).toBeVisible(),
  },
  {
    name: 'error-boundary',
    expectedProblem: /selection\.layers must not be empty/,
    async enter(app) {
      await app.page.evaluate(() =>
        devControls.stores.playbackStore.setState(({ selection }) => ({
          selection: { ...selection, layers: [] },
        })),
      );
      await expect(app.getButton('Try again')).toBeVisible();
    },
  },
];
