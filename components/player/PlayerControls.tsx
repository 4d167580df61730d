import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimerChip } from '@/components/timer/TimerChip';
import { Button } from '@/components/ui/Button';
import { WakeChip } from '@/components/wake/WakeChip';
import { useRowItemStyle } from '@/hooks/useRowItemStyle';
import { spacing } from '@/theme';

import { useOpenSheet } from './BedtimeSheets';
import { LastNightButton } from './LastNightButton';
import { MasterVolume } from './MasterVolume';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayerCard } from './PlayerCard';

export function PlayerControls(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const buttonStyle = [styles.button, useRowItemStyle(1)];

  return (
    <View style={styles.controls}>
      <PlaybackNotice />
      <PlayerCard />
      <View style={styles.row}>
        <TimerChip onPress={() => openSheet('timer')} />
        <WakeChip onPress={() => openSheet('wake')} />
      </View>
      <MasterVolume />
      <View style={styles.row}>
        <LastNightButton style={buttonStyle} />
        <Button
          variant="secondary"
          icon="moon-waning-crescent"
          label={t('player.nightScreen')}
          onPress={() => router.navigate('/night')}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { paddingHorizontal: spacing.sm },
});
