import type { PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useAppSelector } from './hooks/useAppStore';
import { ServicesContext } from './hooks/useServices';
import { ThemeContext, THEMES } from './hooks/useTheme';
import { StartupGate } from './screens/root/StartupGate';
import type { Services } from './services/interfaces';
import type { AppStore } from './store/createAppStore';
import { selectSettings } from './store/settings/settingsSlice';

function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => selectSettings(state).theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider preload={false}>
                <StartupGate>{children}</StartupGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
