import { expect } from '@playwright/test';

import type { FakeBillingMode } from '@/dev/billing.fake';

import type { AppPage } from '../support/appPage';
import type { ScreenState } from './screenState';

const TRIAL_MINUTES = 7 * 24 * 60;

async function endTrial(app: AppPage) {
  await app.moveClock(TRIAL_MINUTES + 1);
  await app.getButton('Play').click();
  await expect(app.getText('Your free week has ended')).toBeVisible();
}

function setBillingMode(app: AppPage, mode: FakeBillingMode) {
  return app.page.evaluate((nextMode) => devControls.billing.setMode(nextMode), mode);
}

export const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall-trial',
    openOptions: { path: '/paywall' },
    enter: (app) => expect(app.getText('7 days left in your free trial')).toBeVisible(),
  },
  { name: 'paywall-expired', isCapturedAtAllSizes: true, enter: endTrial },
  {
    name: 'paywall-lapsed',
    openOptions: { path: '/paywall', billingMode: 'expired' },
    enter: (app) => expect(app.getText('Your subscription has ended')).toBeVisible(),
  },
  {
    name: 'paywall-loading',
    async enter(app) {
      await setBillingMode(app, 'slow');
      await endTrial(app);
      await expect(app.getText('Getting the price from the store…')).toBeVisible();
    },
  },
  {
    name: 'paywall-offline',
    openOptions: { billingMode: 'offline' },
    async enter(app) {
      await endTrial(app);
      await expect(app.getButton('Try again')).toBeVisible();
    },
  },
  {
    name: 'paywall-refused',
    isCapturedAtAllSizes: true,
    openOptions: { billingMode: 'refuse' },
    async enter(app) {
      await endTrial(app);
      await app.getButton('Subscribe').click();
      await expect(app.getText('Your payment method was declined.')).toBeVisible();
    },
  },
  {
    name: 'paywall-pending',
    openOptions: { billingMode: 'pending' },
    async enter(app) {
      await endTrial(app);
      await app.getButton('Subscribe').click();
      await expect(app.getText('Your purchase is pending.')).toBeVisible();
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    async enter(app) {
      await endTrial(app);
      await app.getButton('Restore purchases').click();
      await expect(app.getText('no active subscription to restore')).toBeVisible();
    },
  },
  {
    name: 'paywall-subscribed',
    isCapturedAtAllSizes: true,
    openOptions: { path: '/paywall' },
    async enter(app) {
      await app.getButton('Subscribe').click();
      await expect(app.getText('Subscription active')).toBeVisible();
    },
  },
];
