import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingChip } from '@/components/player/SettingChip';
import { colors } from '@/theme';

import { describeTimerStatus } from './timerText';
import { useActiveTimer, useTimerStatus } from './useActiveTimer';

export function TimerChip({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = useTimerStatus();
  const title = describeTimerStatus(status);
  const minutes = useActiveTimer().fadeMin;

  return (
    <SettingChip
      icon="timer-outline"
      tint={colors.accentLight}
      title={title}
      caption={t(`timer.chip.${status.kind}`, { minutes })}
      label={t('timer.chip.label', { value: title })}
      onPress={onPress}
    />
  );
}
