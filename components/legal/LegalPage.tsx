import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing, type IconName } from '@/theme';

interface LegalPageProps {
  documentName: 'privacy' | 'terms' | 'credits';
  icon: IconName;
  /** Shown between the summary and the sections. */
  children?: ReactNode;
}

export function LegalPage({ documentName, icon, children }: LegalPageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const closeRoute = useCloseRoute();
  const { title, summary, sections } = t(`legal.${documentName}`, { returnObjects: true });

  return (
    <Screen
      standalone
      title={title}
      leading={
        <IconButton
          variant="glass"
          icon="chevron-left"
          label={t('common.back')}
          onPress={closeRoute}
          style={styles.backButton}
        />
      }
    >
      <View style={[styles.content, { paddingBottom: insets.bottom }]}>
        <GlassCard style={styles.summary}>
          {!hasLargeText && <IconTile icon={icon} />}
          <AppText variant="bodyStrong" style={styles.summaryText}>
            {summary}
          </AppText>
        </GlassCard>
        {children}
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <AppText role="heading" variant="subheading">
              {section.title}
            </AppText>
            <AppText color="textSecondary">{section.body}</AppText>
          </View>
        ))}
        <Button variant="secondary" label={t('common.done')} onPress={closeRoute} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { marginRight: spacing.xs },
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  section: { gap: spacing.sm },
});
