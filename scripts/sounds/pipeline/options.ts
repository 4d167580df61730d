import { availableParallelism } from 'node:os';

import { PRESET_GROUPS, type PresetGroup } from '../presets/registry';

export function parseJobCount(value: string | undefined): number {
  const jobCount = value === undefined ? availableParallelism() : Number(value);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--jobs is "${value}", expected a positive integer`);
  }
  return jobCount;
}

export function parseGroup(value: string): PresetGroup {
  const group = PRESET_GROUPS.find((candidate) => candidate === value);
  if (!group)
    throw new Error(`--family is "${value}", expected one of ${PRESET_GROUPS.join(', ')}`);
  return group;
}
