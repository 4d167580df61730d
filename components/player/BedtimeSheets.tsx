import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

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

/** Holds the timer and wake sheets, so that they stay open when `children` change. */
export function BedtimeSheets({ children }: { children: ReactNode }): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  return (
    <OpenSheetContext value={setSheetName}>
      {children}
      <TimerSheet visible={sheetName === 'timer'} onClose={closeSheet} />
      <WakeSheet visible={sheetName === 'wake'} onClose={closeSheet} />
    </OpenSheetContext>
  );
}
