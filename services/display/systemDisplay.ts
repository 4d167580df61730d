import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { createTaskQueue } from '@/utils/taskQueue';

import type { Display } from './display';

const DIM_BRIGHTNESS = 0.02;
const KEEP_AWAKE_TAG = 'night-screen';

export function createSystemDisplay(): Display {
  const enqueue = createTaskQueue();
  let originalBrightness: number | null = null;

  async function dimDisplay(): Promise<void> {
    originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(Math.min(originalBrightness, DIM_BRIGHTNESS));
  }

  async function restoreBrightness(): Promise<void> {
    if (originalBrightness === null) return;
    // Android overrides the window's brightness. iOS changes the system's, which must be set back.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  }

  // iOS ignores a change made in the background, so the brightness returns one step earlier.
  AppState.addEventListener('change', (state) => {
    if (Platform.OS !== 'ios' || originalBrightness === null || state === 'background') return;
    const brightness =
      state === 'active' ? Math.min(originalBrightness, DIM_BRIGHTNESS) : originalBrightness;
    enqueue(() => setBrightnessAsync(brightness)).catch(console.warn);
  });

  return {
    dim: () => enqueue(dimDisplay),
    restoreBrightness: () => enqueue(restoreBrightness),
    setKeepAwake: (isEnabled) =>
      enqueue(() =>
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
  };
}
