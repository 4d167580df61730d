import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InlineNote } from '@/components/ui/InlineNote';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { WakeSetting } from '@/domain/wake';
import { usePreferences } from '@/hooks/useStores';
import { applyOpacity, colors, radii, spacing } from '@/theme';

import { useNextOccurrence } from './useNextOccurrence';
import { useUpcomingWake } from './useUpcomingWake';
import { useWakeWarning } from './useWakeWarning';

/** What the user must know before saving `wake`: that it cannot wake them, or that it is skipped. */
export function WakeNotices({ wake }: { wake: WakeSetting }): ReactElement {
  const { t } = useTranslation();
  const warning = useWakeWarning(wake, useNextOccurrence(wake.time).wakeAt);
  const warningText = warning && t(`wake.warnings.${warning}`);
  const isSavedWakeEnabled = usePreferences((state) => state.wake.enabled);
  const isSkipped = useUpcomingWake() === null && isSavedWakeEnabled && wake.enabled;
  useAnnouncement(warningText);

  return (
    <>
      {isSkipped && <InlineNote text={t('wake.notes.skipped')} />}
      {warningText && (
        <View style={styles.warning}>
          <Icon name="alert-outline" size={18} color={colors.wake} />
          <AppText role="alert" variant="caption" color="wake" style={styles.warningText}>
            {warningText}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: applyOpacity(colors.wake, 0.12),
  },
  warningText: { flex: 1 },
});
