import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { computeWindowStart, WAKE_STYLES, type WakeSetting } from '@/domain/wake';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useWake } from '@/hooks/useStores';
import { spacing } from '@/theme';
import { DAY_MS } from '@/utils/time';
import { convertToWallTime } from '@/utils/zonedTime';

import { BackstopCard } from './BackstopCard';
import { useNextOccurrence } from './useNextOccurrence';
import { WakeTimeCard } from './WakeTimeCard';

const STYLE_ICONS = {
  birdsong: 'bird',
  louder: 'volume-plus',
  none: 'minus-circle-outline',
} as const;

interface WakeEditorProps {
  wake: WakeSetting;
  onChange: (wake: WakeSetting) => void;
  onBackstopChange: (isEnabled: boolean) => void;
}

/** Choosing a time or a style also switches the wake on. */
export function WakeEditor({ wake, onChange, onBackstopChange }: WakeEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, timeZone } = useClockTimeFormat();
  const isBackstopSupported = useWake((state) => state.isBackstopSupported);
  const { wakeAt, wallTime } = useNextOccurrence(wake.time);
  const now = useCurrentMinute();

  function describeSchedule(): string {
    if (!wake.enabled) return t('wake.time.off');
    const isToday =
      Math.floor(wallTime / DAY_MS) === Math.floor(convertToWallTime(now, timeZone) / DAY_MS);
    const day = t(isToday ? 'wake.time.today' : 'wake.time.tomorrow');
    if (wake.style === 'none') return t('wake.time.noSound', { day });
    const time = formatClockTime(computeWindowStart(wakeAt, now));
    return t('wake.time.brightens', { day, time });
  }

  return (
    <View>
      <WakeTimeCard
        time={wake.time}
        isEnabled={wake.enabled}
        caption={describeSchedule()}
        onChange={(time) => onChange({ ...wake, time, enabled: true })}
      />
      <SectionHeader title={t('wake.styleTitle')} />
      <View style={styles.options}>
        <SegmentedControl
          variant="tiles"
          label={t('wake.styleTitle')}
          options={WAKE_STYLES.map((value) => ({
            value,
            label: t(`wake.styles.${value}`),
            icon: STYLE_ICONS[value],
          }))}
          value={wake.style}
          onChange={(style) => onChange({ ...wake, style, enabled: true })}
        />
        {isBackstopSupported && (
          <BackstopCard
            wakeAt={wakeAt}
            isEnabled={wake.enabled && wake.backstopEnabled}
            onChange={onBackstopChange}
          />
        )}
        <InlineNote tone="warning" text={t('wake.notes.forceQuit')} />
        <InlineNote text={t('wake.notes.requirements')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
