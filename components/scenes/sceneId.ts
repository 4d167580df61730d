import type { SoundFamily } from '@/domain/sound';

export type SceneId = SoundFamily | 'dawn';
