import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import { useLayout } from '@/hooks/useLayout';
import { usePlayback } from '@/hooks/useStores';
import { radii, sizes, spacing } from '@/theme';

import { PlayPauseButton } from './PlayPauseButton';
import { describeContents, getSelectionName } from './selectionDisplay';
import { StopButton } from './StopButton';
import { useSilenceText } from './useSilenceText';

const LONG_NAME_LENGTH = 18;

export function PlayerCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isCompactHeight } = useLayout();
  const name = usePlayback((state) => getSelectionName(state.selection));
  const contents = usePlayback((state) => describeContents(state.selection));
  const isMix = usePlayback((state) => state.selection.kind === 'mix');
  const hasSession = usePlayback((state) => state.session !== null);
  const caption = useSilenceText() ?? contents;

  return (
    <GlassCard tone="dark" padding={isCompactHeight ? spacing.sm : 14} style={styles.card}>
      <AppPressable
        aria-label={`${name}, ${caption}`}
        accessibilityHint={t(isMix ? 'player.editMix' : 'player.chooseSound')}
        onPress={() => router.navigate(isMix ? '/mixer' : '/library')}
        style={styles.summary}
      >
        <AppText
          variant={name.length > LONG_NAME_LENGTH ? 'subheading' : 'heading'}
          numberOfLines={2}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      </AppPressable>
      {hasSession && <StopButton />}
      <PlayPauseButton size={64} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: 10,
  },
});
