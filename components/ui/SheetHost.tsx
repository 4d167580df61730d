import {
  createContext,
  use,
  useDeferredValue,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';

type SheetsById = Record<string, SheetFrameProps>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);

/** Renders a `SheetFrame` in the nearest `SheetHost`. Its content gets only the host's contexts. */
export function useHostedSheet(frameProps: SheetFrameProps): void {
  const id = useId();
  const setSheets = use(SetSheetsContext);
  if (!setSheets) throw new Error('useHostedSheet requires a SheetHost ancestor');

  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: frameProps }));
  }, [frameProps, id, setSheets]);

  // A separate effect, since removing the sheet on each update would reorder the host's views.
  useLayoutEffect(
    () => () => setSheets(({ [id]: _removedSheet, ...otherSheets }) => otherSheets),
    [id, setSheets],
  );
}

/** Shows the sheets of `children` above them, and is the gesture root of both. It fills the window. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<SheetsById>({});
  // Deferred, so that a sheet's first frame does not wait for it.
  const isCovered = useDeferredValue(Object.values(sheets).some(({ visible }) => visible));

  return (
    <GestureHandlerRootView style={styles.layer}>
      {/* If it were flattened, each change of `aria-hidden` would reparent the native screens. */}
      <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.layer}>
        <SetSheetsContext value={setSheets}>{children}</SetSheetsContext>
      </View>
      {Object.entries(sheets).map(([id, frameProps]) => (
        <SheetFrame key={id} {...frameProps} />
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
