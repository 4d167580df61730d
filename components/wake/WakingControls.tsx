import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenSheet } from '@/components/player/BedtimeSheets';
import { getSelectionName } from '@/components/player/selectionDisplay';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { SessionWake } from '@/domain/session/session';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useClockValue } from '@/hooks/useClockValue';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePlayback } from '@/hooks/useStores';
import { colors, radii, spacing } from '@/theme';

/** Shown from the start of the wake window, also while paused, so that stopping is one tap. */
export function WakingControls({ wake }: { wake: SessionWake }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const openSheet = useOpenSheet();
  const hasLargeText = useHasLargeText();
  const name = usePlayback((state) => getSelectionName(state.selection));
  const phase = usePlayback((state) => state.phase);
  const play = usePlayback((state) => state.play);
  const requestStop = usePlayback((state) => state.requestStop);
  const { wakeAt } = wake.occurrence;
  const isDue = useClockValue((now) => now >= wakeAt);
  const isSuspended = phase === 'paused' || phase === 'standby';

  function getHeadline(): string {
    if (phase === 'standby') {
      return t('wake.waking.paused', { time: formatClockTime(wake.rampStartAt) });
    }
    if (isDue) return t('wake.waking.due');
    return t(phase === 'paused' ? 'wake.waking.onHold' : `wake.waking.${wake.style}`);
  }

  return (
    <View style={styles.controls}>
      <View style={[styles.text, hasLargeText && styles.backedText]}>
        <AppText role="heading" variant="heading" align="center">
          {getHeadline()}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('wake.waking.details', { time: formatClockTime(wakeAt), name })}
        </AppText>
      </View>
      <Button
        variant="wake"
        size="large"
        label={t('wake.waking.stop')}
        onPress={() => requestStop()}
      />
      <View style={styles.links}>
        {isSuspended && (
          <Button variant="text" label={t('wake.waking.resume')} onPress={() => play()} />
        )}
        <Button variant="text" label={t('wake.waking.edit')} onPress={() => openSheet('wake')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  text: { gap: spacing.xxs, marginBottom: spacing.md },
  // Large text reaches up into the bright part of the scene.
  backedText: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.glassDark },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
