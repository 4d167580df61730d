import { loadPresets, type PresetGroup } from '../presets/registry';
import { buildSound } from './buildSound';
import { serveTasks } from './workerPool';

export interface BuildTask {
  id: string;
  group: PresetGroup;
  outputDirectory?: string;
}

serveTasks(async ({ id, group, outputDirectory }: BuildTask) => {
  const preset = (await loadPresets([group])).find((candidate) => candidate.id === id)!;
  return buildSound(preset, outputDirectory);
});
