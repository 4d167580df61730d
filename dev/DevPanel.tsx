import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useAppContext } from '@/hooks/appContext';
import { spacing } from '@/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import type { FakeAlarmMode } from './alarm.fake';
import { FAKE_BILLING_MODES } from './billing.fake';
import type { DevControls } from './devControls';
import { addSampleData } from './sampleData';

const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};
const ALARM_MODES: FakeAlarmMode[] = ['accept', 'deny', 'unsupported', 'error'];

export function DevPanel({ controls }: { controls: DevControls }): ReactElement {
  const { alarmScheduler, billing, clock } = controls;
  const { stores } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    globalThis.devControls = {
      ...controls,
      stores,
      addSampleData: () => addSampleData(stores, controls.clock.now()),
    };
  }, [controls, stores]);

  function renderButton(label: string, applyChange: () => void, isSelected = false): ReactElement {
    function handlePress(): void {
      applyChange();
      // A phone would apply the change on its next return to the foreground.
      void stores.entitlementStore.getState().refresh();
      void stores.wakeStore.getState().refresh();
      renderAgain();
    }
    return (
      <Button
        key={label}
        label={label}
        variant={isSelected ? 'primary' : 'secondary'}
        onPress={handlePress}
      />
    );
  }

  return (
    <SafeAreaProvider style={styles.overlay}>
      <View testID="dev-panel-button" style={styles.openButton}>
        <IconButton
          icon="wrench"
          iconSize={14}
          label="Developer panel"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <Sheet title="Developer panel" visible={isOpen} onClose={() => setIsOpen(false)}>
        <SectionHeader title={`Clock: ${new Date(clock.now()).toLocaleString()}`} />
        <View style={styles.buttons}>
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) =>
            renderButton(label, () => clock.move(stepMs)),
          )}
        </View>
        <SectionHeader title="Billing" />
        <View style={styles.buttons}>
          {FAKE_BILLING_MODES.map((mode) =>
            renderButton(mode, () => billing.setMode(mode), mode === billing.getMode()),
          )}
        </View>
        <SectionHeader title="System alarm" />
        <View style={styles.buttons}>
          {ALARM_MODES.map((mode) =>
            renderButton(
              mode,
              () => alarmScheduler.setMode(mode),
              mode === alarmScheduler.getMode(),
            ),
          )}
        </View>
        <SectionHeader title="Data" />
        {renderButton('Add sample mixes and nights', () => void addSampleData(stores, clock.now()))}
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  openButton: { position: 'absolute', top: 56, alignSelf: 'center', opacity: 0.6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
