import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultTimerSheet } from '@/components/timer/DefaultTimerSheet';
import { formatMinutes } from '@/components/timer/timerText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Toggle } from '@/components/ui/Toggle';
import { FADE_LENGTHS_MIN } from '@/domain/timer';
import { usePreferences } from '@/hooks/useStores';

import { ChoiceRow } from './ChoiceRow';

export function SleepGroup(): ReactElement {
  const { t } = useTranslation();
  const defaultTimer = usePreferences((state) => state.defaultTimer);
  const keepsNightScreenAwake = usePreferences((state) => state.keepsNightScreenAwake);
  const updatePreferences = usePreferences((state) => state.update);
  const [isTimerSheetOpen, setIsTimerSheetOpen] = useState(false);

  return (
    <>
      <ListGroup title={t('settings.sleep.title')}>
        <ListRow
          icon="timer-outline"
          title={t('settings.sleep.defaultTimer')}
          value={
            defaultTimer.mode === 'duration'
              ? formatMinutes(defaultTimer.minutes)
              : t('timer.allNight')
          }
          onPress={() => setIsTimerSheetOpen(true)}
        />
        <ChoiceRow
          icon="volume-low"
          title={t('settings.sleep.defaultFade')}
          subtitle={t('settings.sleep.defaultFadeCaption')}
        >
          <SegmentedControl
            label={t('settings.sleep.defaultFade')}
            options={FADE_LENGTHS_MIN.map((value) => ({ value, label: formatMinutes(value) }))}
            value={defaultTimer.fadeMin}
            onChange={(fadeMin) =>
              updatePreferences({ defaultTimer: { ...defaultTimer, fadeMin } })
            }
          />
        </ChoiceRow>
        <ListRow
          icon="weather-night"
          title={t('settings.sleep.keepAwake')}
          subtitle={t('settings.sleep.keepAwakeCaption')}
          trailing={
            <Toggle
              label={t('settings.sleep.keepAwake')}
              value={keepsNightScreenAwake}
              onChange={(value) => updatePreferences({ keepsNightScreenAwake: value })}
            />
          }
        />
      </ListGroup>
      <DefaultTimerSheet visible={isTimerSheetOpen} onClose={() => setIsTimerSheetOpen(false)} />
    </>
  );
}
