import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/components/ui/AppPressable';
import type { SoundFamily } from '@/domain/sound';
import { colors, radii } from '@/theme';

import { THUMBNAIL_FILES } from './thumbnailFiles';

interface ArtworkCardProps extends Omit<AppPressableProps, 'children'> {
  /** Without a family, the card is plain. */
  family?: SoundFamily;
  isHighlighted: boolean;
  children: ReactElement;
}

/** The artwork is a bitmap, since a list of vector scenes would hold thousands of shapes. */
export function ArtworkCard({
  family,
  isHighlighted,
  style,
  children,
  ...pressableProps
}: ArtworkCardProps): ReactElement {
  return (
    <AppPressable style={[styles.card, style]} {...pressableProps}>
      {family && <Image aria-hidden source={THUMBNAIL_FILES[family]} style={styles.artwork} />}
      {children}
      <View style={[StyleSheet.absoluteFill, styles.border, isHighlighted && styles.highlighted]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.raised },
  artwork: { position: 'absolute', width: '100%', height: '100%', top: 0, left: 0 },
  border: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  highlighted: { borderWidth: 2, borderColor: colors.accentLight },
});
