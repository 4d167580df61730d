import { expect } from '@playwright/test';

import type { ScreenState } from './screenState';

const DOCUMENT_TITLES = { privacy: 'Privacy policy', terms: 'Terms of use', credits: 'Credits' };

const DOCUMENT_STATES = Object.entries(DOCUMENT_TITLES).map(([name, title]): ScreenState => ({
  name: `settings-${name}`,
  isCapturedAtAllSizes: name === 'privacy',
  openOptions: { path: '/settings' },
  async enter(app) {
    await app.getButton(title).click();
    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
  },
}));

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-defaults',
    isCapturedAtAllSizes: true,
    openOptions: { path: '/settings' },
    enter: (app) => expect(app.getButton('Default timer, All night')).toBeVisible(),
  },
  {
    name: 'settings-trial',
    openOptions: { path: '/settings' },
    enter: (app) =>
      app.getText('Free trial').evaluate((element) => element.scrollIntoView({ block: 'center' })),
  },
  {
    name: 'settings-subscribed',
    openOptions: { path: '/settings', billingMode: 'active' },
    async enter(app) {
      await expect(app.getText('Subscribed')).toBeVisible();
      await app.getText(/^Version/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-clear-all-confirmation',
    openOptions: { path: '/settings' },
    async enter(app) {
      await app.getButton('Clear all data').click();
      await expect(app.getText('Clear all data?')).toBeVisible();
    },
  },
  ...DOCUMENT_STATES,
];
