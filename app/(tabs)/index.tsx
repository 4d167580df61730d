import type { ReactElement } from 'react';

import { BedtimeSheets } from '@/components/player/BedtimeSheets';
import { NowPlayingBackdrop } from '@/components/player/NowPlayingBackdrop';
import { NowPlayingLayout } from '@/components/player/NowPlayingLayout';
import { PlayerControls } from '@/components/player/PlayerControls';
import { TimerRing } from '@/components/player/TimerRing';
import { TrialPill } from '@/components/player/TrialPill';
import { useBegunWake } from '@/components/wake/useBegunWake';
import { WakingControls } from '@/components/wake/WakingControls';
import { WakingRing } from '@/components/wake/WakingRing';

export default function NowPlayingRoute(): ReactElement {
  const begunWake = useBegunWake();

  return (
    <BedtimeSheets>
      <NowPlayingBackdrop isWaking={begunWake !== null} />
      {begunWake ? (
        <NowPlayingLayout
          ring={<WakingRing wake={begunWake} />}
          controls={<WakingControls wake={begunWake} />}
        />
      ) : (
        <NowPlayingLayout
          badge={<TrialPill />}
          ring={<TimerRing />}
          controls={<PlayerControls />}
        />
      )}
    </BedtimeSheets>
  );
}
