import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  describeContents,
  getFirstSound,
  getSelectionName,
} from '@/components/player/selectionDisplay';
import { SceneThumbnail } from '@/components/scenes/SceneThumbnail';
import { AppText } from '@/components/ui/AppText';
import { GlassCard } from '@/components/ui/GlassCard';
import { usePlayback } from '@/hooks/useStores';
import { spacing } from '@/theme';

/** The draft's scene and name. It takes the height that the layers leave in a tablet's pane. */
export function DraftArtwork(): ReactElement | null {
  const isDraftCleared = usePlayback((state) => state.isDraftCleared);
  const family = usePlayback((state) => getFirstSound(state.selection).family);
  const name = usePlayback((state) => getSelectionName(state.selection));
  const contents = usePlayback((state) => describeContents(state.selection));
  if (isDraftCleared) return null;

  return (
    <GlassCard padding={spacing.lg + spacing.xs} style={styles.card}>
      <SceneThumbnail sceneId={family} />
      <AppText variant="heading">{name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {contents}
      </AppText>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 400,
    justifyContent: 'flex-end',
    marginTop: spacing.lg,
    overflow: 'hidden',
  },
});
