import { useState, type ReactElement } from 'react';

import { NowPlayingBackdrop } from '@/components/player/NowPlayingBackdrop';
import { NowPlayingLayout } from '@/components/player/NowPlayingLayout';
import { PlayerControls } from '@/components/player/PlayerControls';
import { TimerRing } from '@/components/player/TimerRing';
import { TrialPill } from '@/components/player/TrialPill';
import { TimerSheet } from '@/components/timer/TimerSheet';
import { useBegunWake } from '@/components/wake/useBegunWake';
import { WakeSheet } from '@/components/wake/WakeSheet';
import { WakingControls } from '@/components/wake/WakingControls';
import { WakingRing } from '@/components/wake/WakingRing';

export default function NowPlayingRoute(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'timer' | 'wake' | null>(null);
  const begunWake = useBegunWake();
  const openWakeSheet = (): void => setOpenSheet('wake');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <NowPlayingBackdrop isWaking={begunWake !== null} />
      {begunWake ? (
        <NowPlayingLayout
          ring={<WakingRing wake={begunWake} />}
          controls={<WakingControls wake={begunWake} onEditWake={openWakeSheet} />}
        />
      ) : (
        <NowPlayingLayout
          badge={<TrialPill />}
          ring={<TimerRing />}
          controls={
            <PlayerControls onEditTimer={() => setOpenSheet('timer')} onEditWake={openWakeSheet} />
          }
        />
      )}
      <TimerSheet visible={openSheet === 'timer'} onClose={closeSheet} />
      <WakeSheet visible={openSheet === 'wake'} onClose={closeSheet} />
    </>
  );
}
