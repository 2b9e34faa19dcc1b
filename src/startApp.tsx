import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { AppProviders } from './AppProviders';
import { AppRouter } from './AppRouter';
import type { Services } from './services/interfaces';
import { createAppStore } from './store/createAppStore';

/** `Wrapper` is rendered around the router, inside the providers. */
export function startApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const store = createAppStore(services);
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <AppProviders services={services} store={store}>
        <Wrapper>
          <AppRouter />
        </Wrapper>
      </AppProviders>
    );
  });
}
