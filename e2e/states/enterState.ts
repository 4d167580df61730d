import type { AppPage } from '../support/appPage';
import type { ScreenState } from './screenState';

/** Longer than the longest transition, the scene cross-fade. */
const TRANSITION_WAIT_MS = 1000;

export async function enterState(app: AppPage, state: ScreenState) {
  await app.open(state.openOptions);
  await state.enter(app);
  await app.page.waitForTimeout(TRANSITION_WAIT_MS);
}
