import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StopConfirmation } from '@/components/player/StopConfirmation';
import { MessageToast } from '@/components/shell/MessageToast';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { useAutomaticNavigation } from '@/hooks/useAutomaticNavigation';
import { colors } from '@/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export const unstable_settings = { anchor: '(tabs)' };

function useHiddenSplashScreen(): void {
  useEffect(() => {
    void hideAsync();
  }, []);
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useHiddenSplashScreen();
  return <ErrorScreen kind="crash" onAction={retry} />;
}

export default function RootLayout(): ReactElement {
  useHiddenSplashScreen();
  useAutomaticNavigation();

  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        <StopConfirmation />
        <MessageToast />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
