import {
  createContext,
  use,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { TimerSheet } from '@/components/timer/TimerSheet';
import { WakeSheet } from '@/components/wake/WakeSheet';

type SheetName = 'timer' | 'wake';

const OpenSheetContext = createContext<((name: SheetName) => void) | null>(null);

/** Returns the function that opens the timer sheet or the wake sheet. */
export function useOpenSheet(): (name: SheetName) => void {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a BedtimeSheets ancestor');
  return openSheet;
}

/** Holds the timer and wake sheets above `children`, which must fill the window. */
export function BedtimeSheets({ children }: { children: ReactNode }): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // Deferred, so that the sheet's first frame does not wait for it.
  const isCovered = useDeferredValue(sheetName !== null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <OpenSheetContext value={setSheetName}>
      <View aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
        {children}
      </View>
      <TimerSheet visible={sheetName === 'timer'} onClose={closeSheet} />
      <WakeSheet visible={sheetName === 'wake'} onClose={closeSheet} />
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
