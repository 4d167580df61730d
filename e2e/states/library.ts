import type { AppPage } from '../support/appPage';
import type { ScreenState } from './screenState';

const LONG_PRESS_MS = 900;
const PREVIEW_PROGRESS_MS = 2500;

const openOptions = { path: '/library' };

function selectFilter(app: AppPage, name: string) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

function typeQuery(app: AppPage, query: string) {
  return app.page.getByRole('searchbox', { name: 'Search sounds' }).fill(query);
}

export const LIBRARY_STATES: ScreenState[] = [
  {
    name: 'library-all',
    isCapturedAtAllSizes: true,
    openOptions,
    enter: (app) => app.getButton('Play Heavy Rain').click(),
  },
  {
    name: 'library-one-family',
    openOptions,
    enter: (app) => selectFilter(app, 'Space'),
  },
  {
    name: 'library-favorites',
    openOptions,
    async enter(app) {
      for (const name of ['Distant Thunder', 'Slow Swell', 'Box Fan']) {
        await typeQuery(app, name);
        await app.getButton(`Add ${name} to favorites`).click();
      }
      await app.getButton('Clear search').click();
    },
  },
  {
    name: 'library-no-favorites',
    openOptions,
    enter: (app) => selectFilter(app, 'Favorites'),
  },
  {
    name: 'library-search-results',
    openOptions,
    enter: (app) => typeQuery(app, 'night'),
  },
  {
    name: 'library-no-match',
    openOptions,
    enter: (app) => typeQuery(app, 'trombone'),
  },
  {
    name: 'library-previewing',
    openOptions,
    async enter(app) {
      await app.getButton('Play Steady Rain').click();
      await app.getButton('Preview Distant Thunder').click();
      await app.page.waitForTimeout(PREVIEW_PROGRESS_MS);
    },
  },
  {
    name: 'library-long-press-menu',
    openOptions,
    async enter(app) {
      await app.getButton('Play Heavy Rain').click({ delay: LONG_PRESS_MS });
      await app.getButton('Add to mix').waitFor();
    },
  },
  {
    name: 'library-picker',
    isCapturedAtAllSizes: true,
    openOptions: { path: '/mixer' },
    async enter(app) {
      await app.getButton('Add layer').click();
      await app.getButton('Add Heavy Rain to mix').waitFor();
    },
  },
];
