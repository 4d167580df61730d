import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { useAppContext } from '@/hooks/appContext';
import { spacing } from '@/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { FAKE_ALARM_MODES } from './alarm.fake';
import { FAKE_BILLING_MODES } from './billing.fake';
import type { DevControls } from './devControls';
import { addSampleData } from './sampleData';

const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

function readStatus({ alarmScheduler, billing, clock }: DevControls): {
  alarmMode: string;
  billingMode: string;
  now: number;
} {
  return { alarmMode: alarmScheduler.getMode(), billingMode: billing.getMode(), now: clock.now() };
}

export function DevPanel({ controls }: { controls: DevControls }): ReactElement {
  const { alarmScheduler, billing, clock } = controls;
  const { stores } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState(() => readStatus(controls));

  useEffect(() => {
    globalThis.devControls = {
      ...controls,
      stores,
      addSampleData: () => addSampleData(stores, controls.clock.now()),
    };
  }, [controls, stores]);

  function openPanel(): void {
    setStatus(readStatus(controls));
    setIsOpen(true);
  }

  function renderButton(label: string, applyChange: () => void, isSelected = false): ReactElement {
    function handlePress(): void {
      applyChange();
      // A phone would apply the change on its next return to the foreground.
      void stores.entitlementStore.getState().refresh();
      void stores.wakeStore.getState().refresh();
      setStatus(readStatus(controls));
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
      <SheetHost>
        <View testID="dev-panel-button" style={styles.openButton}>
          <IconButton icon="wrench" iconSize={14} label="Developer panel" onPress={openPanel} />
        </View>
        <Sheet title="Developer panel" visible={isOpen} onClose={() => setIsOpen(false)}>
          <SectionHeader title={`Clock: ${new Date(status.now).toLocaleString()}`} />
          <View style={styles.buttons}>
            {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) =>
              renderButton(label, () => clock.move(stepMs)),
            )}
          </View>
          <SectionHeader title="Billing" />
          <View style={styles.buttons}>
            {FAKE_BILLING_MODES.map((mode) =>
              renderButton(mode, () => billing.setMode(mode), mode === status.billingMode),
            )}
          </View>
          <SectionHeader title="System alarm" />
          <View style={styles.buttons}>
            {FAKE_ALARM_MODES.map((mode) =>
              renderButton(mode, () => alarmScheduler.setMode(mode), mode === status.alarmMode),
            )}
          </View>
          <SectionHeader title="Data" />
          {renderButton(
            'Add sample mixes and nights',
            () => void addSampleData(stores, clock.now()),
          )}
        </Sheet>
      </SheetHost>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  openButton: { position: 'absolute', top: 56, alignSelf: 'center', opacity: 0.6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
