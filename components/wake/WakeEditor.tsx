import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { computeWindowStart, type WakeSetting } from '@/domain/wake';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useWake } from '@/hooks/useStores';
import { spacing } from '@/theme';
import { DAY_MS } from '@/utils/time';
import { convertToWallTime } from '@/utils/zonedTime';

import { BackstopCard } from './BackstopCard';
import { useNextOccurrence } from './useNextOccurrence';
import { WakeStylePicker } from './WakeStylePicker';
import { WakeTimeCard } from './WakeTimeCard';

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
        <WakeStylePicker
          label={t('wake.styleTitle')}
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
