import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroRing, RingDigits } from '@/components/player/HeroRing';
import { computeWakeProgress } from '@/domain/gain';
import type { SessionWake } from '@/domain/session/session';
import { useClockFace } from '@/hooks/useClockFace';
import { colors } from '@/theme';

export function WakingRing({ wake }: { wake: SessionWake }): ReactElement {
  const { t } = useTranslation();
  const { now, digits, isBeforeNoon } = useClockFace();

  return (
    <HeroRing
      progress={computeWakeProgress(wake, now)}
      color={colors.wake}
      caption={t(isBeforeNoon ? 'wake.waking.morning' : 'wake.title')}
    >
      <RingDigits text={digits} />
    </HeroRing>
  );
}
