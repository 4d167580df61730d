import { useClockValue } from '@/hooks/useClockValue';
import { usePreferences } from '@/hooks/useStores';

/** When the alarm that the operating system accepted will ring. Null if none is ahead. */
export function useArmedBackstopAt(): number | null {
  const wakeAt = usePreferences((state) => state.backstop?.occurrence.wakeAt ?? null);
  return useClockValue((now) => (wakeAt !== null && now < wakeAt ? wakeAt : null));
}
