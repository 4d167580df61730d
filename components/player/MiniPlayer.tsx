import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTimerStatus } from '@/components/timer/timerText';
import { useTimerStatus } from '@/components/timer/useActiveTimer';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useBegunWake } from '@/components/wake/useBegunWake';
import { usePlayback } from '@/hooks/useStores';
import { colors, radii, shadows, spacing } from '@/theme';

import { PlayPauseButton } from './PlayPauseButton';
import { getFirstSound, getSelectionName } from './selectionDisplay';
import { StopButton } from './StopButton';
import { useSilenceText } from './useSilenceText';

/** The open session, shown above the tab bar. Renders nothing without one. */
export function MiniPlayer(): ReactElement | null {
  const hasSession = usePlayback((state) => state.session !== null);
  return hasSession ? <SessionBar /> : null;
}

function SessionBar(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const name = usePlayback((state) => getSelectionName(state.selection));
  const sound = usePlayback((state) => getFirstSound(state.selection));
  const hasWakeBegun = useBegunWake() !== null;
  const timerStatus = useTimerStatus();
  const status =
    useSilenceText() ?? (hasWakeBegun ? t('wake.title') : describeTimerStatus(timerStatus));

  return (
    <View style={styles.bar}>
      <AppPressable
        aria-label={t('player.openNowPlaying', { name, status })}
        onPress={() => router.navigate('/')}
        style={styles.summary}
      >
        <IconTile family={sound.family} icon={sound.icon} size={40} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {status}
          </AppText>
        </View>
      </AppPressable>
      {hasWakeBegun && <StopButton />}
      <PlayPauseButton size={42} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  text: { flex: 1 },
});
