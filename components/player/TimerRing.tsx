import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationDisplay } from '@/components/timer/DurationDisplay';
import { describeTimerStatus } from '@/components/timer/timerText';
import { useTimerStatus } from '@/components/timer/useActiveTimer';
import { Icon } from '@/components/ui/Icon';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { usePlayback } from '@/hooks/useStores';
import { isSounding } from '@/stores/playback/playbackState';
import { colors } from '@/theme';

import { HeroRing, useRingSize } from './HeroRing';

const STATUS_ICONS = {
  allNight: 'infinity',
  ended: 'weather-night',
  untilWake: 'weather-sunset-up',
} as const;

export function TimerRing(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const status = useTimerStatus();
  const isAudible = usePlayback(isSounding);
  const standbyWakeAt = usePlayback(({ phase, session }) =>
    phase === 'standby' ? session?.wake?.occurrence.wakeAt : undefined,
  );
  const size = useRingSize();
  const iconSize = Math.round(size * 0.3);
  const color = isAudible ? colors.accentLight : colors.thumbDimmed;

  function renderMinutes(minutes: number): ReactElement {
    const digitScale = minutes > 60 ? 0.2 : 0.27;
    return <DurationDisplay minutes={minutes} fontSize={Math.round(size * digitScale)} />;
  }

  if (standbyWakeAt !== undefined) {
    const caption = t('player.ring.standby', { time: formatClockTime(standbyWakeAt) });
    return (
      <HeroRing progress={0} caption={caption}>
        <Icon name="weather-sunset-up" size={iconSize} color={colors.wake} />
      </HeroRing>
    );
  }

  switch (status.kind) {
    case 'ready':
      return (
        <HeroRing progress={0} caption={t('player.ring.ready')}>
          {renderMinutes(status.minutes)}
        </HeroRing>
      );
    case 'running':
    case 'fading': {
      const caption =
        status.kind === 'running'
          ? t('player.ring.fadesAt', { time: formatClockTime(status.fadeStartAt) })
          : t('player.ring.untilSilence');
      return (
        <HeroRing progress={status.fractionLeft} color={color} caption={caption}>
          {renderMinutes(status.minutesLeft)}
        </HeroRing>
      );
    }
    default:
      return (
        <HeroRing progress={isAudible ? 1 : 0} caption={describeTimerStatus(status)}>
          <Icon name={STATUS_ICONS[status.kind]} size={iconSize} color={colors.text} />
        </HeroRing>
      );
  }
}
