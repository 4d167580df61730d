import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatMeasurements } from './analysis/measurements';
import type { BuildResult } from './pipeline/buildSound';
import type { BuildTask } from './pipeline/buildWorker';
import { recordResults } from './pipeline/catalog';
import { parseJobCount, selectBuildTargets } from './pipeline/options';
import { buildSupportAssets } from './pipeline/supportAssets';
import { runTasks } from './pipeline/workerPool';
import { PRESETS } from './presets/registry';

/** Returns the results of the tasks that met every limit, keyed by sound id. */
async function buildLoops(tasks: BuildTask[], jobCount: number): Promise<Map<string, BuildResult>> {
  const results = new Map<string, BuildResult>();
  const workerPath = require.resolve('./pipeline/buildWorker');
  await runTasks<BuildTask, BuildResult>(workerPath, tasks, jobCount, ({ id }, outcome) => {
    if (outcome.status === 'failed') {
      console.error(`FAIL ${id}: ${outcome.message}`);
      return;
    }
    const { measurements, violations } = outcome.result;
    console.log(`${id.padEnd(24)} ${formatMeasurements(measurements)}`);
    for (const violation of violations) console.error(`FAIL ${id}: ${violation}`);
    if (violations.length === 0) results.set(id, outcome.result);
  });
  return results;
}

async function runBuild(): Promise<void> {
  const { values } = parseArgs({
    options: {
      id: { type: 'string', multiple: true },
      family: { type: 'string', multiple: true },
      jobs: { type: 'string' },
      output: { type: 'string' },
      support: { type: 'boolean' },
    },
  });
  const outputDirectory = values.output;
  const jobCount = parseJobCount(values.jobs);
  const { presets, hasSupportAssets } = selectBuildTargets(values);
  if (outputDirectory !== undefined) mkdirSync(outputDirectory, { recursive: true });
  if (hasSupportAssets) buildSupportAssets(outputDirectory);
  if (presets.length === 0) return;

  const tasks = presets.map(({ id }) => ({ id, outputDirectory }));
  const results = await buildLoops(tasks, jobCount);
  if (outputDirectory === undefined) recordResults(PRESETS, results);
  console.log(`${results.size} of ${tasks.length} loops meet every limit.`);
  if (results.size < tasks.length) process.exitCode = 1;
}

runBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
