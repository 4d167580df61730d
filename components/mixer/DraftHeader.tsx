import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { areLayersEqual, MAX_LAYER_COUNT } from '@/domain/mix';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { usePlayback } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { useLoadedMix } from './useLoadedMix';

/** The layer count, and the name of the mix that is being edited. */
export function DraftHeader({ layerCount }: { layerCount: number }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const mix = useLoadedMix()?.mix;
  const isEdited = usePlayback(
    ({ selection }) => mix !== undefined && !areLayersEqual(mix.layers, selection.layers),
  );

  return (
    <View style={hasLargeText ? styles.stackedHeader : styles.header}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {t('mixer.layersTitle', { layerCount, maxLayerCount: MAX_LAYER_COUNT })}
      </AppText>
      <View style={[styles.nameRow, !hasLargeText && styles.trailingNameRow]}>
        {mix && (
          <AppText
            variant="captionStrong"
            color="accentLight"
            numberOfLines={1}
            style={styles.name}
          >
            {mix.name}
          </AppText>
        )}
        {isEdited && (
          <AppText variant="caption" color="textSecondary">
            {t('mixer.edited')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  stackedHeader: { paddingVertical: spacing.sm },
  title: { marginRight: spacing.lg },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailingNameRow: { flex: 1, justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});
