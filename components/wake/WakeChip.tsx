import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingChip } from '@/components/player/SettingChip';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { usePlayback, usePreferences } from '@/hooks/useStores';
import { colors } from '@/theme';

import { useArmedBackstopAt } from './useArmedBackstopAt';
import { useUpcomingWake } from './useUpcomingWake';

export function WakeChip({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const upcomingWake = useUpcomingWake();
  const isEnabled = usePreferences((state) => state.wake.enabled);
  const hasSession = usePlayback((state) => state.session !== null);
  const isInterrupted = usePlayback((state) => state.session?.isInterrupted ?? false);
  const isBackstopArmed = useArmedBackstopAt() !== null;

  function describeWake(): { title: string; caption: string } {
    if (!upcomingWake) {
      return isEnabled
        ? { title: t('wake.chip.skipped'), caption: t('wake.chip.skippedCaption') }
        : { title: t('common.off'), caption: t('wake.title') };
    }
    const time = formatClockTime(upcomingWake.wakeAt);
    const style = t(`wake.styles.${upcomingWake.style}`);
    if (hasSession) return { title: time, caption: isInterrupted ? t('wake.chip.onHold') : style };
    return {
      title: t('wake.chip.timeAndStyle', { time, style }),
      caption: t('wake.chip.startsWithPlay'),
    };
  }

  const { title, caption } = describeWake();
  const labelParts = upcomingWake ? [title, caption] : [title];
  if (isBackstopArmed) labelParts.push(t('wake.chip.backstopArmed'));

  return (
    <SettingChip
      icon="weather-sunset-up"
      tint={colors.wake}
      title={title}
      titleIcon={isBackstopArmed ? 'bell' : undefined}
      caption={caption}
      label={t('wake.chip.label', { value: labelParts.join(', ') })}
      isWide={upcomingWake !== null && !hasSession}
      onPress={onPress}
    />
  );
}
