import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { InlineNote } from '@/components/ui/InlineNote';
import { getSound } from '@/data/soundCatalog';
import { useRowItemStyle } from '@/hooks/useRowItemStyle';
import { usePlayback } from '@/hooks/useStores';
import { radii, spacing } from '@/theme';

/** Explains an interruption or a failed sound for as long as it lasts. */
export function PlaybackNotice(): ReactElement | null {
  const { t } = useTranslation();
  const session = usePlayback((state) => state.session);
  const failedSoundIds = usePlayback((state) => state.failedSoundIds);
  const play = usePlayback((state) => state.play);
  const noteStyle = [styles.note, useRowItemStyle(1)];

  if (session?.isInterrupted) {
    const text = t(session.wake ? 'player.notices.wakeOnHold' : 'player.notices.interrupted');
    return (
      <GlassCard tone="dark" padding={spacing.xs} style={styles.card}>
        <InlineNote tone={session.wake ? 'warning' : 'info'} text={text} style={noteStyle} />
      </GlassCard>
    );
  }
  if (!session || failedSoundIds.length === 0) return null;

  const names = failedSoundIds.map((soundId) => getSound(soundId).name).join(', ');
  return (
    <GlassCard tone="dark" padding={spacing.xs} style={styles.card}>
      <InlineNote
        tone="error"
        text={t('player.notices.failedSounds', { names })}
        style={noteStyle}
      />
      <Button variant="text" label={t('common.retry')} onPress={() => play()} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: radii.field,
  },
  note: { padding: spacing.sm },
});
