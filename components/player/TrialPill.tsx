import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { getEntitlementStatus, getTrialDaysLeft } from '@/domain/entitlement';
import { useClockValue } from '@/hooks/useClockValue';
import { useEntitlement } from '@/hooks/useStores';
import { colors, radii, sizes, spacing } from '@/theme';

const MAX_EMPHASIZED_DAYS_LEFT = 2;

/** Null for a subscriber, and while it is unknown whether the user is one. */
function useTrialDaysLeft(): number | null {
  const entitlement = useEntitlement((state) => state.entitlement);
  const isUnknown = useEntitlement((state) => state.status === 'unknown');

  return useClockValue((now) => {
    if (!entitlement || isUnknown) return null;
    const status = getEntitlementStatus(entitlement, now);
    if (status === 'active') return null;
    return status === 'trial' ? getTrialDaysLeft(entitlement, now) : 0;
  });
}

export function TrialPill(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useTrialDaysLeft();
  if (count === null) return null;

  const isEmphasized = count <= MAX_EMPHASIZED_DAYS_LEFT;
  const label = count === 0 ? t('player.trial.expired') : t('player.trial.daysLeft', { count });
  return (
    <AppPressable
      aria-label={label}
      onPress={() => router.navigate('/paywall')}
      style={styles.target}
    >
      <View style={[styles.pill, isEmphasized && styles.emphasized]}>
        <AppText
          variant="captionStrong"
          color={isEmphasized ? 'onWake' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glassDark,
  },
  emphasized: { borderColor: colors.wake, backgroundColor: colors.wake },
});
