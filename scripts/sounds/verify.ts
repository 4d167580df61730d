import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { findLibraryViolations } from './analysis/libraryLimits';
import { formatMeasurements, type Measurements } from './analysis/measurements';
import { readCatalog, readWakeBirdsong } from './pipeline/catalog';
import { parseJobCount } from './pipeline/options';
import { AUDIO_DIRECTORY, SOUNDS_DIRECTORY } from './pipeline/paths';
import { findSupportAssetViolations } from './pipeline/supportAssets';
import type { VerifyResult } from './pipeline/verifySound';
import type { VerifyTask } from './pipeline/verifyWorker';
import { runTasks } from './pipeline/workerPool';
import { WAKE_BIRDSONG_ID } from './presets/wake';

type PlayedMeasurements = Measurements & { playbackLufs: number };

const SUMMARY_FIELDS = [
  'playbackLufs',
  'truePeakDb',
  'momentaryExcessLu',
  'speakerLossLu',
  'monoLossLu',
  'clickDb',
  'gapDb',
  'stepDb',
  'spectrumErrorDb',
  'durationSec',
] as const;

function getTotalSizeMb(): number {
  const paths = [SOUNDS_DIRECTORY, AUDIO_DIRECTORY].flatMap((directory) =>
    readdirSync(directory).map((fileName) => join(directory, fileName)),
  );
  return paths.reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;
}

function printRanges(loops: PlayedMeasurements[]): void {
  for (const field of SUMMARY_FIELDS) {
    const values = loops.flatMap((loop) => loop[field] ?? []);
    const range = `${Math.min(...values).toFixed(2)} to ${Math.max(...values).toFixed(2)}`;
    console.log(`${field.padEnd(24)} ${range}`);
  }
}

async function runVerify(): Promise<void> {
  const { values } = parseArgs({ options: { jobs: { type: 'string' } } });
  const catalog = readCatalog();
  const totalSizeMb = getTotalSizeMb();
  const violations = [
    ...findLibraryViolations(catalog, readdirSync(SOUNDS_DIRECTORY), totalSizeMb),
    ...findSupportAssetViolations(),
  ];
  const tasks: VerifyTask[] = [...catalog, { ...readWakeBirdsong(), id: WAKE_BIRDSONG_ID }];
  const loops: PlayedMeasurements[] = [];
  await runTasks<VerifyTask, VerifyResult>(
    require.resolve('./pipeline/verifyWorker'),
    tasks,
    parseJobCount(values.jobs),
    ({ id, gainDb }, outcome) => {
      if (outcome.status === 'failed') {
        violations.push(`${id}: ${outcome.message}`);
        return;
      }
      const { measurements } = outcome.result;
      console.log(`${id.padEnd(24)} ${formatMeasurements(measurements)}`);
      loops.push({ ...measurements, playbackLufs: measurements.integratedLufs + gainDb });
      violations.push(...outcome.result.violations.map((violation) => `${id}: ${violation}`));
    },
  );

  console.log();
  printRanges(loops);
  for (const violation of violations) console.error(`FAIL ${violation}`);
  console.log(
    `${loops.length} loops, ${totalSizeMb.toFixed(1)} MB, ${violations.length} violations.`,
  );
  if (violations.length > 0) process.exitCode = 1;
}

runVerify().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
