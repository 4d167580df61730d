import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { spacing, type IconName } from '@/theme';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tint?: string;
  children: ReactNode;
}

/** A list row with a full-width control below it. */
export function ChoiceRow({ children, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
