import { loadPreset, type PresetGroup } from '../presets/registry';
import { buildSound } from './buildSound';
import { readCatalog } from './catalog';
import { RECORDINGS_DIRECTORY } from './paths';
import { selectSource } from './source';
import { serveTasks } from './workerPool';

export interface BuildTask {
  id: string;
  group: PresetGroup;
  outputDirectory?: string;
}

serveTasks(async ({ id, group, outputDirectory }: BuildTask) => {
  const preset = await loadPreset(group, id);
  const source = selectSource(preset, readCatalog(), RECORDINGS_DIRECTORY);
  return buildSound(preset, source, outputDirectory);
});
