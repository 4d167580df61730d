import { availableParallelism } from 'node:os';

import {
  getPreset,
  PRESET_GROUPS,
  type PresetGroup,
  PRESETS,
  type RegisteredPreset,
} from '../presets/registry';

interface TargetOptions {
  id?: string[];
  family?: string[];
  support?: boolean;
}

interface BuildTargets {
  presets: RegisteredPreset[];
  hasSupportAssets: boolean;
}

export function parseJobCount(value: string | undefined): number {
  const jobCount = value === undefined ? availableParallelism() : Number(value);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`--jobs is "${value}", expected a positive integer`);
  }
  return jobCount;
}

function parseGroup(value: string): PresetGroup {
  const group = PRESET_GROUPS.find((candidate) => candidate === value);
  if (!group) {
    throw new Error(`--family is "${value}", expected one of ${PRESET_GROUPS.join(', ')}`);
  }
  return group;
}

/** Selects the union of what the options name, or everything if they name nothing. */
export function selectBuildTargets(options: TargetOptions): BuildTargets {
  const { id: ids = [], family: families = [], support = false } = options;
  if (ids.length === 0 && families.length === 0 && !support) {
    return { presets: PRESETS, hasSupportAssets: true };
  }
  const namedPresets = ids.map(getPreset);
  const groups = families.map(parseGroup);
  return {
    presets: PRESETS.filter(
      (preset) => namedPresets.includes(preset) || groups.includes(preset.group),
    ),
    hasSupportAssets: support,
  };
}
