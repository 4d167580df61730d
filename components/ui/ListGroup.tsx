import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';

import { GlassCard } from './GlassCard';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, children, style }: ListGroupProps): ReactElement {
  return (
    <View style={style}>
      {title ? <SectionHeader title={title} /> : null}
      <GlassCard padding={0} style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </>
        ))}
      </GlassCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
