import { getPreset } from '../presets/registry';
import type { PlaybackValues } from './catalog';
import { verifySound } from './verifySound';
import { serveTasks } from './workerPool';

export interface VerifyTask extends PlaybackValues {
  id: string;
}

serveTasks((task: VerifyTask) => verifySound(getPreset(task.id), task));
