import { expect } from '@playwright/test';

import type { AppPage } from '../support/appPage';
import type { ScreenState } from './screenState';

const MORNING = '2027-01-10T08:15:00-05:00';

async function showSampleLog(app: AppPage) {
  await app.addSampleData();
  await expect(app.getText('Storm fan')).toBeVisible();
}

/** Adds the two nights that the sample data leaves out. */
function fillWeek(app: AppPage) {
  return app.page.evaluate(() => {
    const { entries, saveEntry } = devControls.stores.sessionLogStore.getState();
    const [first, second, , fourth, fifth] = entries;
    if (!first || !second || !fourth || !fifth) throw new Error('Expected five sample entries');
    const dayMs = 86_400_000;
    saveEntry({
      ...fourth,
      id: 'killed',
      selections: [
        ...second.selections,
        ...first.selections.map((selection) => ({
          ...selection,
          name: 'Long rainy weekend at the lakeside cabin',
        })),
      ],
      startedAt: fourth.startedAt - dayMs,
      endedAt: fourth.startedAt - dayMs + 5 * 3_600_000,
      playedSec: 5 * 3600,
      endReason: 'appKilled',
    });
    saveEntry({
      ...first,
      id: 'oldest',
      startedAt: fifth.startedAt - dayMs,
      endedAt: fifth.startedAt - dayMs + first.playedSec * 1000,
    });
  });
}

export const LOG_STATES: ScreenState[] = [
  {
    name: 'log-empty',
    isCapturedAtAllSizes: true,
    openOptions: { path: '/log' },
    enter: (app) => expect(app.getText('No nights logged yet')).toBeVisible(),
  },
  {
    name: 'log-full-week',
    isCapturedAtAllSizes: true,
    openOptions: { path: '/log', startTime: MORNING },
    async enter(app) {
      await showSampleLog(app);
      await fillWeek(app);
    },
  },
  {
    name: 'log-running-session',
    async enter(app) {
      await app.addSampleData();
      await app.getButton('Play').click();
      await app.selectTab('Log');
      await expect(app.getText('In progress')).toBeVisible();
    },
  },
  {
    name: 'log-clear-confirmation',
    openOptions: { path: '/log', startTime: MORNING },
    async enter(app) {
      await showSampleLog(app);
      await app.getButton('Clear log').click();
      await expect(app.getText('Clear the log?')).toBeVisible();
    },
  },
  {
    name: 'log-unreadable',
    openOptions: { path: '/log' },
    async enter(app) {
      await app.page.evaluate(() =>
        devControls.stores.sessionLogStore.setState({ isLoaded: false }),
      );
      await expect(app.getButton('Try again')).toBeVisible();
    },
  },
];
