import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fader } from '@/components/ui/Fader';
import { Icon } from '@/components/ui/Icon';
import { usePreferences } from '@/hooks/useStores';
import { colors, spacing } from '@/theme';

export function MasterVolume(): ReactElement {
  const { t } = useTranslation();
  const level = usePreferences((state) => state.masterLevel);
  const updateUnsaved = usePreferences((state) => state.updateUnsaved);
  const syncPreferences = usePreferences((state) => state.sync);

  return (
    <View style={styles.row}>
      <Icon
        name={level === 0 ? 'volume-off' : 'volume-low'}
        size={20}
        color={colors.textSecondary}
      />
      <Fader
        label={t('player.volume')}
        value={level}
        onChange={(masterLevel) => updateUnsaved({ masterLevel })}
        onChangeEnd={() => void syncPreferences()}
        style={styles.fader}
      />
      <Icon name="volume-high" size={20} color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  fader: { flex: 1 },
});
