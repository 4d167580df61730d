import { colors, type IconName } from '@/theme';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_ICONS: Record<Tone, { name: IconName; color: string }> = {
  info: { name: 'information-outline', color: colors.accentLight },
  success: { name: 'check-circle-outline', color: colors.success },
  warning: { name: 'alert-circle-outline', color: colors.wake },
  error: { name: 'alert-circle', color: colors.destructive },
};
