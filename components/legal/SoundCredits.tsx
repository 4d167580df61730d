import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SOUNDS } from '@/data/soundCatalog';
import { familyColors, familyIcons, isIconName, spacing } from '@/theme';

const ATTRIBUTED_SOUNDS = SOUNDS.filter(({ attribution }) => attribution);

export function SoundCredits(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {t('legal.credits.sounds')}
      </AppText>
      <ListGroup>
        {ATTRIBUTED_SOUNDS.map(({ id, name, attribution, family, icon }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={attribution}
            icon={isIconName(icon) ? icon : familyIcons[family]}
            tint={familyColors[family]}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
