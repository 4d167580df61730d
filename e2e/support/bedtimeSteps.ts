import { expect } from '@playwright/test';

import type { AppPage } from './appPage';

/** What the browser reports when an audio file cannot be loaded. */
export const LOAD_FAILURE_OUTPUT = /Failed to load|no supported source/;

export async function startPlayback(app: AppPage) {
  await app.getButton('Play').click();
  await expect.poll(() => app.getPlayers()).toHaveProperty('steady-rain');
}

async function saveSheet(app: AppPage) {
  await app.getButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

export async function openTimerSheet(app: AppPage, quickChoice: string) {
  await app.getButton(/^Sleep timer/).click();
  await app.page.getByRole('radio', { name: quickChoice, exact: true }).click();
}

export async function openWakeSheet(app: AppPage) {
  await app.getButton(/^Gentle wake/).click();
  await expect(app.getButton('Save')).toBeVisible();
}

export async function saveTimer(app: AppPage, quickChoice: string) {
  await openTimerSheet(app, quickChoice);
  await saveSheet(app);
}

/** Saves the default wake, 7:00 AM with Birdsong, and its backstop. */
export async function saveWake(app: AppPage) {
  await openWakeSheet(app);
  await app.page.getByRole('switch', { name: 'Backstop alarm' }).click();
  await saveSheet(app);
}

export async function playWithWake(app: AppPage) {
  await saveWake(app);
  await startPlayback(app);
}

export async function breakSoundFile(app: AppPage, soundId: string) {
  await app.page.route(new RegExp(`${soundId}.*\\.m4a`), (route) => route.fulfill({ status: 404 }));
}
