import { expect } from '@playwright/test';

import { openTimerSheet, openWakeSheet, saveTimer, saveWake } from '../support/bedtimeSteps';
import type { ScreenState } from './screenState';

export const SHEET_STATES: ScreenState[] = [
  { name: 'timer-duration', enter: (app) => openTimerSheet(app, '2 h') },
  { name: 'timer-all-night', enter: (app) => openTimerSheet(app, 'All night') },
  {
    name: 'timer-standby-note',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await saveWake(app);
      await openTimerSheet(app, '1 h');
      await app.getButton('15 minutes longer').click({ clickCount: 2 });
      await expect(app.getText(/stays on in silence/)).toBeVisible();
    },
  },
  {
    name: 'timer-no-fade',
    async enter(app) {
      await saveWake(app);
      await openTimerSheet(app, '8 h');
      await expect(app.getText(/won’t fade out/)).toBeVisible();
    },
  },
  { name: 'wake-off', enter: openWakeSheet },
  {
    name: 'wake-on',
    isCapturedAtAllSizes: true,
    async enter(app) {
      await saveWake(app);
      await openWakeSheet(app);
    },
  },
  {
    name: 'wake-backstop-hidden',
    openOptions: { alarmMode: 'unsupported' },
    async enter(app) {
      await openWakeSheet(app);
      await app.getButton('One hour later').click({ clickCount: 3 });
    },
  },
  {
    name: 'wake-permission-denied',
    openOptions: { alarmMode: 'deny' },
    async enter(app) {
      await openWakeSheet(app);
      await app.page.getByRole('switch', { name: 'Backstop alarm' }).click();
      await expect(app.getButton('Open system settings')).toBeVisible();
    },
  },
  {
    name: 'wake-warning',
    async enter(app) {
      await saveTimer(app, '1 h');
      await openWakeSheet(app);
      await app.page.getByRole('radio', { name: 'None' }).click();
      await expect(app.getText(/Nothing will wake you/)).toBeVisible();
    },
  },
];
