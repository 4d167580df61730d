import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ALL_STATES } from './states/allStates';
import { enterState } from './states/enterState';
import { test } from './support/appPage';

for (const state of ALL_STATES) {
  test.describe(() => {
    test.use({ expectedProblem: state.expectedProblem });

    test(`${state.name} has no serious or critical axe violation`, async ({ app }) => {
      await enterState(app, state);

      const { violations } = await new AxeBuilder({ page: app.page }).analyze();

      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect(findings).toEqual([]);
    });
  });
}
