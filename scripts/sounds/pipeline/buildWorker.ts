import { getPreset } from '../presets/registry';
import { buildSound } from './buildSound';
import { readCatalog } from './catalog';
import { RECORDINGS_DIRECTORY } from './paths';
import { selectSource } from './source';
import { serveTasks } from './workerPool';

export interface BuildTask {
  id: string;
  outputDirectory?: string;
}

serveTasks(({ id, outputDirectory }: BuildTask) => {
  const preset = getPreset(id);
  const source = selectSource(preset, readCatalog(), RECORDINGS_DIRECTORY);
  return buildSound(preset, source, outputDirectory);
});
