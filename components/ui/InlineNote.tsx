import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_ICONS, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface InlineNoteProps {
  text: string;
  /** Screen readers announce an `error` when it appears. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function InlineNote({ text, tone = 'info', style }: InlineNoteProps): ReactElement {
  const isError = tone === 'error';
  useAnnouncement(isError ? text : null);
  return (
    <View style={[styles.note, style]}>
      <Icon {...TONE_ICONS[tone]} size={18} />
      <AppText
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'assertive' : undefined}
        variant="caption"
        color={isError ? 'destructive' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
