import { ALL_STATES } from './states/allStates';
import { enterState } from './states/enterState';
import { test } from './support/appPage';

const MAIN_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const state of ALL_STATES) {
  for (const viewport of [MAIN_VIEWPORT, ...(state.isCapturedAtAllSizes ? OTHER_VIEWPORTS : [])]) {
    const size = `${viewport.width}x${viewport.height}`;

    test.describe(() => {
      test.use({ viewport, deviceScaleFactor: 2, expectedProblem: state.expectedProblem });

      test(`${size} ${state.name}`, async ({ app }) => {
        await enterState(app, state);
        await app.page.screenshot({ path: `screenshots/${size}/${state.name}.png` });
      });
    });
  }
}
