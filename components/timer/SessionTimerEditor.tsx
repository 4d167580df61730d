import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { useUpcomingWake } from '@/components/wake/useUpcomingWake';
import type { TimerSetting } from '@/domain/timer';
import { predictTimerOutcome } from '@/domain/timerOutcome';
import { useClockTimeFormat } from '@/hooks/useClockTimeFormat';
import { useClockValue } from '@/hooks/useClockValue';
import { usePlayback } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { TimerEditor } from './TimerEditor';

interface SessionTimerEditorProps {
  timer: TimerSetting;
  onChange: (timer: TimerSetting) => void;
}

/** The editor, with the fade time that results from `timer` and its effect on the wake. */
export function SessionTimerEditor({ timer, onChange }: SessionTimerEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useClockTimeFormat();
  const playStartedAt = usePlayback((state) => state.session?.playStartedAt);
  const wakeWindow = useUpcomingWake();

  function describeOutcome(now: number): { caption: string; note: string | null } {
    const outcome = predictTimerOutcome({
      timer,
      playStartedAt: playStartedAt ?? now,
      wakeWindow,
      now,
    });
    const times = {
      fadeTime: 'fadeStartAt' in outcome ? formatClockTime(outcome.fadeStartAt) : '',
      wakeTime: 'wakeAt' in outcome ? formatClockTime(outcome.wakeAt) : '',
    };
    return {
      caption: t(`timer.captions.${outcome.kind}`, times),
      note: 'wakeAt' in outcome ? t(`timer.notes.${outcome.kind}`, times) : null,
    };
  }

  const caption = useClockValue((now) => describeOutcome(now).caption);
  const note = useClockValue((now) => describeOutcome(now).note);

  return (
    <>
      <TimerEditor timer={timer} caption={caption} onChange={onChange} />
      {note && <InlineNote text={note} style={styles.note} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.lg },
});
