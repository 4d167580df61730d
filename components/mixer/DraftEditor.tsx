import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GlassCard } from '@/components/ui/GlassCard';
import { InlineNote } from '@/components/ui/InlineNote';
import { MAX_LAYER_COUNT } from '@/domain/mix';
import { useRowItemStyle } from '@/hooks/useRowItemStyle';
import { usePlayback } from '@/hooks/useStores';
import { getDraftLayers } from '@/stores/playback/playbackState';
import { spacing } from '@/theme';

import { DraftHeader } from './DraftHeader';
import { LayerList } from './LayerList';

interface DraftEditorProps {
  onAddLayer: () => void;
  onSave: () => void;
}

export function DraftEditor({ onAddLayer, onSave }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const layerCount = usePlayback((state) => getDraftLayers(state).length);
  const actionStyle = useRowItemStyle(1);
  const isEmpty = layerCount === 0;
  const isFull = layerCount >= MAX_LAYER_COUNT;

  return (
    <View>
      <DraftHeader layerCount={layerCount} />
      {isEmpty ? (
        <GlassCard padding={0} style={styles.emptyCard}>
          <EmptyState
            icon="tune-vertical-variant"
            title={t('mixer.emptyDraft.title')}
            message={t('mixer.emptyDraft.message', { maxLayerCount: MAX_LAYER_COUNT })}
          />
        </GlassCard>
      ) : (
        <LayerList />
      )}
      <View style={styles.actions}>
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="plus"
          label={t('mixer.addLayer')}
          disabled={isFull}
          onPress={onAddLayer}
          style={actionStyle}
        />
        <Button
          label={t('mixer.saveMix')}
          disabled={isEmpty}
          onPress={onSave}
          style={actionStyle}
        />
      </View>
      {isFull && <InlineNote text={t('mixer.fullNote')} style={styles.note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingTop: spacing.xs },
  note: { marginTop: spacing.md },
});
