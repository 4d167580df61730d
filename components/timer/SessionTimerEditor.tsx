import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineNote } from '@/components/ui/InlineNote';
import { useUpcomingWake } from '@/components/wake/useUpcomingWake';
import type { TimerSetting } from '@/domain/timer';
import { predictTimerOutcome, type TimerOutcome } from '@/domain/timerOutcome';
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
  const wake = useUpcomingWake();

  function predictOutcome(now: number): TimerOutcome {
    const windowStartAt = wake?.windowStartAt ?? null;
    return predictTimerOutcome({ timer, playStartedAt: playStartedAt ?? now, windowStartAt, now });
  }

  const outcomeKind = useClockValue((now) => predictOutcome(now).kind);
  const caption = useClockValue((now) => {
    const outcome = predictOutcome(now);
    return 'fadeStartAt' in outcome
      ? t('timer.captions.fade', { time: formatClockTime(outcome.fadeStartAt) })
      : t(`timer.captions.${outcome.kind}`);
  });

  return (
    <>
      <TimerEditor timer={timer} caption={caption} onChange={onChange} />
      {/* Every outcome has a note, so that the stepper does not move while it is pressed. */}
      {wake && (
        <InlineNote
          text={t(`timer.notes.${outcomeKind}`, { time: formatClockTime(wake.wakeAt) })}
          style={styles.note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.lg },
});
