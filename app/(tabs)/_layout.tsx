import { useTabsWithTriggers } from 'expo-router/ui';
import type { ReactElement } from 'react';

import { TABS } from '@/components/navigation/tabs';
import { TabView } from '@/components/navigation/TabView';
import { usePrefetchedTabs } from '@/components/navigation/usePrefetchedTabs';

const TRIGGERS = TABS.map(({ name, href }) => ({ type: 'internal' as const, name, href }));

export default function TabsLayout(): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useTabsWithTriggers({
    triggers: TRIGGERS,
  });
  usePrefetchedTabs(state.routes.map(({ name }) => name));

  return (
    <NavigationContent>
      <TabView
        screens={state.routes.map(({ key, name }) => ({
          name,
          content: descriptors[key]?.render(),
        }))}
        focusedName={state.routes[state.index]?.name ?? 'index'}
        onNavigate={(name) => navigation.dispatchSync({ type: 'JUMP_TO', payload: { name } })}
      />
    </NavigationContent>
  );
}
