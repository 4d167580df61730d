import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StopConfirmation } from '@/components/player/StopConfirmation';
import { MessageToast } from '@/components/shell/MessageToast';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { SheetHost } from '@/components/ui/SheetHost';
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
    <View style={styles.root}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <SheetHost>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          <StopConfirmation />
        </SheetHost>
        <MessageToast />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
