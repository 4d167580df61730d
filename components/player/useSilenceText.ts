import { useTranslation } from 'react-i18next';

import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { usePlayback } from '@/hooks/useStores';

/** Says why an open session is silent. Null while it sounds, and without a session. */
export function useSilenceText(): string | null {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const phase = usePlayback((state) => state.phase);
  const session = usePlayback((state) => state.session);

  if (session?.isInterrupted) {
    return t(session.wake ? 'player.status.wakeOnHold' : 'player.status.interrupted');
  }
  if (phase === 'paused') return t('player.status.paused');
  if (phase !== 'standby' || !session?.wake) return null;
  return session.wake.style === 'none'
    ? t('player.status.standbyWithoutSound')
    : t('player.status.standby', { time: formatClockTime(session.wake.rampStartAt) });
}
