import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '../../components/ui/ToastHost';
import { useTheme } from '../../hooks/useTheme';
import { useLaunchNavigation } from './useLaunchNavigation';

/** Apart from the layout, so that a change of path does not render the navigator again. */
function LaunchNavigation() {
  useLaunchNavigation();
  return null;
}

export function RootLayout() {
  const { scheme, colors } = useTheme();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      />
      <LaunchNavigation />
      <ToastHost />
    </>
  );
}
