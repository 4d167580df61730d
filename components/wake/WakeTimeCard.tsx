import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { StepButton } from '@/components/ui/StepButton';
import { splitTimeOfDay, stepHour, stepMinute } from '@/domain/timeOfDay';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { colors, radii, sizes, spacing } from '@/theme';

import { useNativeTimePicker } from './useNativeTimePicker';

const DAWN_COLORS = ['#2a2452', '#583a70', '#7d4a6a', '#b9776c'] as const;
const DUSK_COLORS = [colors.raised, colors.raised, '#262a48', '#34325a'] as const;
const COLOR_LOCATIONS = [0, 0.6, 0.9, 1] as const;
const DIGIT_WIDTH = 80;
const SEPARATOR_WIDTH = 16;

interface WakeTimeCardProps {
  /** Has the form "HH:mm". */
  time: string;
  isEnabled: boolean;
  caption: string;
  onChange: (time: string) => void;
}

export function WakeTimeCard(props: WakeTimeCardProps): ReactElement {
  const { time, isEnabled, caption, onChange } = props;
  const { t } = useTranslation();
  const { hour, minute, period } = splitTimeOfDay(time, useClockTimeFormat().uses24HourClock);
  const { togglePicker, inlinePicker } = useNativeTimePicker(time, onChange);
  const periodText = period ? t(`wake.time.${period}`) : '';
  const digitProps = { variant: 'display', color: isEnabled ? 'text' : 'textSecondary' } as const;

  return (
    <>
      <LinearGradient
        colors={isEnabled ? DAWN_COLORS : DUSK_COLORS}
        locations={COLOR_LOCATIONS}
        style={styles.card}
      >
        <StepRow direction={1} time={time} onChange={onChange} />
        <View style={styles.timeRow}>
          {period && <View style={styles.periodSpacer} />}
          <AppPressable
            aria-label={t('wake.time.label', { time: `${hour}:${minute} ${periodText}`.trim() })}
            accessibilityHint={t('wake.time.hint')}
            aria-live="polite"
            onPress={togglePicker}
            style={styles.digits}
          >
            <AppText {...digitProps} align="center" style={styles.column}>
              {hour.padStart(2, '0')}
            </AppText>
            <AppText {...digitProps} align="center" style={styles.separator}>
              {t('wake.time.separator')}
            </AppText>
            <AppText {...digitProps} align="center" style={styles.column}>
              {minute}
            </AppText>
          </AppPressable>
          {period && (
            <AppPressable
              aria-label={t('wake.time.switchPeriod', { period: periodText })}
              onPress={() => onChange(stepHour(time, 12))}
              style={styles.period}
            >
              <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
                {periodText}
              </AppText>
            </AppPressable>
          )}
        </View>
        <StepRow direction={-1} time={time} onChange={onChange} />
        <AppText variant="captionStrong" align="center">
          {caption}
        </AppText>
      </LinearGradient>
      {inlinePicker}
    </>
  );
}

type StepRowProps = Pick<WakeTimeCardProps, 'time' | 'onChange'> & { direction: 1 | -1 };

function StepRow({ direction, time, onChange }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const labelPrefix = direction === 1 ? 'later' : 'earlier';
  const buttonProps = {
    icon: direction === 1 ? 'chevron-up' : 'chevron-down',
    variant: 'plain',
    size: sizes.touchTarget,
  } as const;

  return (
    <View style={styles.stepRow}>
      <StepButton
        {...buttonProps}
        label={t(`wake.time.${labelPrefix}Hour`)}
        onStep={() => onChange(stepHour(time, direction))}
      />
      <StepButton
        {...buttonProps}
        label={t(`wake.time.${labelPrefix}Minute`)}
        onStep={() => onChange(stepMinute(time, direction))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
  },
  stepRow: { flexDirection: 'row', gap: DIGIT_WIDTH + SEPARATOR_WIDTH - sizes.touchTarget },
  timeRow: { height: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  digits: { height: 52, flexDirection: 'row', alignItems: 'center' },
  column: { minWidth: DIGIT_WIDTH },
  separator: { minWidth: SEPARATOR_WIDTH, marginTop: -spacing.sm },
  periodSpacer: { width: sizes.touchTarget },
  period: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.glassStrong,
  },
});
