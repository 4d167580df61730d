import { designHighPass, filterStereoLoop } from '../dsp/filter';
import type { Stereo } from '../dsp/signal';
import { averageCircularly, computeBlockPowers, convertPowerToDb } from './blockPower';

/** How far each defect at the loop boundary exceeds the variation in the rest of the loop. */
export interface BoundaryExcess {
  clickDb: number;
  gapDb: number;
  stepDb: number;
}

const CLICK_FILTER = [designHighPass(4000), designHighPass(4000)];
/** Block lengths divide 1024, so that the boundary lies between two blocks. */
const CLICK_BLOCK_LENGTH = 64;
const GAP_BLOCK_LENGTH = 128;
const STEP_BLOCK_LENGTH = 1024;
const SURROUNDING_BLOCK_COUNT = 32;
/** 256 ms on each side of a step. */
const STEP_BLOCK_COUNT = 12;
const GUARD_BLOCK_COUNT = 16;

/**
 * The highest score within `radius` blocks of the boundary, minus `quantile` of the scores that are
 * too far from the boundary to be raised by it.
 */
function computeExcess(scoresDb: Float64Array, radius: number, quantile: number): number {
  const boundaryDb = Math.max(...scoresDb.subarray(0, radius), ...scoresDb.subarray(-radius));
  const interiorDb = scoresDb.slice(GUARD_BLOCK_COUNT, -GUARD_BLOCK_COUNT).sort();
  return boundaryDb - interiorDb[Math.floor(quantile * (interiorDb.length - 1))]!;
}

/** Level of each block relative to the blocks around it. */
function computeContrastsDb(loop: Stereo, blockLength: number): Float64Array {
  const levelsDb = computeBlockPowers(loop, blockLength).map(convertPowerToDb);
  const surroundingDb = averageCircularly(
    levelsDb,
    -SURROUNDING_BLOCK_COUNT / 2,
    SURROUNDING_BLOCK_COUNT,
  );
  return levelsDb.map((levelDb, index) => levelDb - surroundingDb[index]!);
}

function computeStepsDb(loop: Stereo): Float64Array {
  const powers = computeBlockPowers(loop, STEP_BLOCK_LENGTH);
  const before = averageCircularly(powers, -STEP_BLOCK_COUNT, STEP_BLOCK_COUNT);
  return averageCircularly(powers, 0, STEP_BLOCK_COUNT).map((power, index) =>
    Math.abs(convertPowerToDb(power) - convertPowerToDb(before[index]!)),
  );
}

export function measureBoundary(loop: Stereo): BoundaryExcess {
  const clicksDb = computeContrastsDb(filterStereoLoop(loop, CLICK_FILTER), CLICK_BLOCK_LENGTH);
  const gapsDb = computeContrastsDb(loop, GAP_BLOCK_LENGTH).map((contrastDb) => -contrastDb);
  return {
    clickDb: computeExcess(clicksDb, 2, 0.999),
    gapDb: computeExcess(gapsDb, 8, 0.999),
    stepDb: computeExcess(computeStepsDb(loop), 1, 0.99),
  };
}
