import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { formatMeasurements } from './analysis/measurements';
import type { BuildResult } from './pipeline/buildSound';
import type { BuildTask } from './pipeline/buildWorker';
import { recordResults } from './pipeline/catalog';
import { parseGroup, parseJobCount } from './pipeline/options';
import { buildSupportAssets } from './pipeline/supportAssets';
import { runTasks } from './pipeline/workerPool';
import { loadPresets, PRESET_GROUPS } from './presets/registry';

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
    const cpuTime = `node cpu ${outcome.cpuSec.toFixed(1)} s`;
    console.log(`${id.padEnd(24)} ${formatMeasurements(measurements)}  ${cpuTime}`);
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
  const { id: ids, output: outputDirectory } = values;
  const jobCount = parseJobCount(values.jobs);
  if (outputDirectory !== undefined) mkdirSync(outputDirectory, { recursive: true });
  const hasLoopFilter = ids !== undefined || values.family !== undefined;
  if (values.support || !hasLoopFilter) buildSupportAssets(outputDirectory);
  if (values.support && !hasLoopFilter) return;

  const presets = await loadPresets(values.family?.map(parseGroup) ?? PRESET_GROUPS);
  const unknownId = ids?.find((id) => !presets.some((preset) => preset.id === id));
  if (unknownId !== undefined) throw new Error(`--id "${unknownId}" matches no preset`);

  const tasks = presets
    .filter(({ id }) => ids?.includes(id) ?? true)
    .map(({ id, group }) => ({ id, group, outputDirectory }));
  const results = await buildLoops(tasks, jobCount);
  if (outputDirectory === undefined) recordResults(presets, results);
  console.log(`${results.size} of ${tasks.length} loops meet every limit.`);
  if (results.size < tasks.length) process.exitCode = 1;
}

runBuild().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
