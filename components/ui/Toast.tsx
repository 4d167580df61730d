import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  tone?: Tone;
  onDismiss: () => void;
}

/** The owner positions the toast and decides when it disappears. */
export function Toast({ message, tone = 'info', onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <FadeIn style={styles.toast}>
      <Icon {...TONE_ICONS[tone]} size={20} />
      <AppText role="alert" aria-live="polite" variant="label" style={styles.message}>
        {message}
      </AppText>
      <IconButton icon="close" iconSize={18} label={t('common.dismiss')} onPress={onDismiss} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
