import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/navigation/NavigationBar';
import { useLayout } from '@/hooks/useLayout';
import { usePrefetchedRoutes } from '@/hooks/usePrefetchedRoutes';

const OTHER_TABS = ['/library', '/mixer', '/log', '/settings'];

export default function TabsLayout(): ReactElement {
  const { hasRail } = useLayout();
  usePrefetchedRoutes(OTHER_TABS);

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      tabBar={({ state }) => (
        <NavigationBar
          activeRoute={state.routes[state.index]?.name ?? 'index'}
          onSelect={(route) => router.navigate(route === 'index' ? '/' : `/${route}`)}
        />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="library" />
      <Tabs.Screen name="mixer" />
      <Tabs.Screen name="log" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
