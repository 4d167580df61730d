import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { usePlayback, usePreferences } from '@/hooks/useStores';
import { spacing } from '@/theme';

/** Asks what Stop should do with a pending wake. Now Playing and the Mixer both trigger it. */
export function StopConfirmation(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const isRequested = usePlayback((state) => state.stopRequest !== null);
  const wakeAt = usePlayback((state) => state.session?.wake?.occurrence.wakeAt);
  const resolveStopRequest = usePlayback((state) => state.resolveStopRequest);
  const hasBackstop = usePreferences((state) => state.backstop !== null);
  const time = wakeAt === undefined ? '' : formatClockTime(wakeAt);

  return (
    <Sheet
      visible={isRequested}
      onClose={() => resolveStopRequest('cancel')}
      title={t('player.stopConfirmation.title')}
      subtitle={t('player.stopConfirmation.message', { time })}
    >
      <View style={styles.choices}>
        <Button
          icon="weather-sunset-up"
          label={t('player.stopConfirmation.keepWake')}
          onPress={() => resolveStopRequest('keepWake')}
        />
        <Button
          variant="destructive"
          label={t('player.stopConfirmation.skipWake')}
          caption={hasBackstop ? t('player.stopConfirmation.cancelsBackstop') : undefined}
          onPress={() => resolveStopRequest('skipWake')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md, paddingTop: spacing.xs },
});
