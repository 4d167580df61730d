import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepButton } from '@/components/ui/StepButton';
import { FADE_LENGTHS_MIN, stepTimer, type TimerSetting } from '@/domain/timer';
import { spacing } from '@/theme';

import { DurationDisplay } from './DurationDisplay';
import { formatMinutes } from './timerText';

const QUICK_CHOICES = [30, 60, 120, 480, 'allNight'] as const;
const DIGIT_FONT_SIZE = 46;

interface TimerEditorProps {
  timer: TimerSetting;
  /** Says what `timer` leads to. */
  caption: string;
  onChange: (timer: TimerSetting) => void;
}

export function TimerEditor({ timer, caption, onChange }: TimerEditorProps): ReactElement {
  const { t } = useTranslation();
  const { fadeMin } = timer;

  function selectQuickChoice(choice: number | 'allNight'): void {
    onChange(
      choice === 'allNight'
        ? { mode: 'allNight', fadeMin }
        : { mode: 'duration', minutes: choice, fadeMin },
    );
  }

  return (
    <View>
      <View style={styles.stepper}>
        <StepButton
          icon="minus"
          label={t('timer.shorter')}
          onStep={() => onChange(stepTimer(timer, -1))}
        />
        <View role="timer" accessible aria-live="polite" style={styles.value}>
          {timer.mode === 'duration' ? (
            <DurationDisplay minutes={timer.minutes} fontSize={DIGIT_FONT_SIZE} />
          ) : (
            <AppText variant="display" align="center" style={styles.allNight}>
              {t('timer.allNight')}
            </AppText>
          )}
        </View>
        <StepButton
          icon="plus"
          label={t('timer.longer')}
          onStep={() => onChange(stepTimer(timer, 1))}
        />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {caption}
      </AppText>
      <SegmentedControl<number | 'allNight'>
        label={t('timer.quickChoices')}
        options={QUICK_CHOICES.map((value) => ({
          value,
          label: value === 'allNight' ? t('timer.allNight') : formatMinutes(value),
        }))}
        value={timer.mode === 'duration' ? timer.minutes : 'allNight'}
        onChange={selectQuickChoice}
      />
      <SectionHeader title={t('timer.fadeLength')} />
      <SegmentedControl
        label={t('timer.fadeLength')}
        options={FADE_LENGTHS_MIN.map((value) => ({ value, label: formatMinutes(value) }))}
        value={fadeMin}
        onChange={(value) => onChange({ ...timer, fadeMin: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1, height: 64, justifyContent: 'center' },
  allNight: { fontSize: 38, lineHeight: 52, letterSpacing: -1 },
  caption: { marginBottom: spacing.xl },
});
