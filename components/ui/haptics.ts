import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic(): void {
  // A device without a vibration motor may reject; the press itself must still succeed.
  impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) => {
    console.warn('Haptic feedback failed.', error);
  });
}
