import { loadPreset, type PresetGroup } from '../presets/registry';
import type { PlaybackValues } from './catalog';
import { verifySound } from './verifySound';
import { serveTasks } from './workerPool';

export interface VerifyTask extends PlaybackValues {
  id: string;
  group: PresetGroup;
}

serveTasks(async (task: VerifyTask) => verifySound(await loadPreset(task.group, task.id), task));
