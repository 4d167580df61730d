import { startTransition, useOptimistic, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { useLayout } from '@/hooks/useLayout';

import { NavigationBar } from './NavigationBar';
import type { TabName } from './tabs';

const ACTIVITY_STATES = { detached: 0, active: 2 } as const;

interface TabViewProps {
  /** The tabs that have been visited or prefetched. */
  screens: { name: string; content: ReactNode }[];
  focusedName: string;
  onNavigate: (name: TabName) => void;
}

/** Shows a selected tab at once. The router's render, which takes much longer, follows. */
export function TabView({ screens, focusedName, onNavigate }: TabViewProps): ReactElement {
  const { hasRail } = useLayout();
  const [selectedName, setSelectedName] = useOptimistic(focusedName);
  const isSelectionMounted = screens.some(({ name }) => name === selectedName);
  const visibleName = isSelectionMounted ? selectedName : focusedName;

  function selectTab(name: TabName): void {
    startTransition(() => {
      setSelectedName(name);
      onNavigate(name);
    });
  }

  const navigationBar = <NavigationBar selectedName={selectedName} onSelect={selectTab} />;
  return (
    <View style={[styles.fill, hasRail && styles.row]}>
      {hasRail && navigationBar}
      <ScreenContainer hasTwoStates style={[styles.fill, styles.screens]}>
        {screens.map(({ name, content }) => (
          <Screen
            key={name}
            activityState={ACTIVITY_STATES[name === visibleName ? 'active' : 'detached']}
            aria-hidden={name !== visibleName}
            // Follows the router, so that the first frame of a tab does not wait for it.
            inert={name !== focusedName}
            style={[StyleSheet.absoluteFill, name !== visibleName && styles.hidden]}
          >
            {content}
          </Screen>
        ))}
      </ScreenContainer>
      {!hasRail && navigationBar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  screens: { overflow: 'hidden' },
  // A phone detaches an inactive screen. A browser keeps it, with its layout.
  hidden: { opacity: 0, zIndex: -1 },
});
