import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenBackground } from './ScreenBackground';

const ICONS = { crash: 'weather-night-partly-cloudy', notFound: 'compass-outline' } as const;

interface ErrorScreenProps {
  kind: 'crash' | 'notFound';
  /** Retries after a crash, or leaves an unknown route. */
  onAction: () => void;
}

/** Needs no provider, since the error boundary may render outside all of them. */
export function ErrorScreen({ kind, onAction }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <ScreenBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={ICONS[kind]}
          title={t(`common.${kind}.title`)}
          message={t(`common.${kind}.message`)}
          action={<Button label={t(`common.${kind}.action`)} onPress={onAction} />}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxxl },
});
