import { useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useClockFace } from '@/hooks/useClockFace';
import { useClockValue } from '@/hooks/useClockValue';
import { usePlayback } from '@/hooks/useStores';
import { colors, sizes, spacing } from '@/theme';

import { NightClock } from './NightClock';
import { useNightDisplay } from './useNightDisplay';

/** Stays dim through the wake window, and returns to Now Playing on a tap or at the wake time. */
export function NightScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { digits } = useClockFace();
  const failureText = useNightDisplay();
  const wakeAt = usePlayback((state) => state.session?.wake?.occurrence.wakeAt ?? null);
  const isWakeDue = useClockValue((now) => wakeAt !== null && now >= wakeAt);

  useEffect(() => {
    if (isWakeDue) router.dismissTo('/');
  }, [isWakeDue, router]);

  return (
    <AppPressable
      aria-label={t('night.label', { time: digits })}
      onPress={() => router.dismissTo('/')}
      style={styles.screen}
      pressedStyle={null}
    >
      <StatusBar hidden />
      <NightClock wakeAt={wakeAt} />
      <View style={[styles.footer, { bottom: insets.bottom + spacing.xxxl }]}>
        {failureText && (
          <AppText variant="caption" color="nightText" align="center">
            {failureText}
          </AppText>
        )}
        <AppText variant="caption" color="nightText" align="center">
          {t('night.hint')}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.nightBackground,
  },
  footer: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    gap: spacing.sm,
  },
});
