import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { ScreenSizeProvider } from '../../components/ScreenSize';
import { ToastHost } from '../../components/ui/ToastHost';
import { useTheme } from '../../hooks/useTheme';
import { useLaunchNavigation } from './useLaunchNavigation';

/** Apart from the layout, so that a change of path does not render the navigator again. */
function LaunchNavigation() {
  useLaunchNavigation();
  return null;
}

/** The native stack paints this background behind each screen, and between two in a transition. */
function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootLayout() {
  const navigationTheme = useNavigationTheme();
  return (
    <ScreenSizeProvider>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false }} />
        <LaunchNavigation />
        <ToastHost />
      </ThemeProvider>
    </ScreenSizeProvider>
  );
}
