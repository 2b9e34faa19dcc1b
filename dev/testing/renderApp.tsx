import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppProviders } from '../../src/AppProviders';
import type { Coordinate } from '../../src/domain/geo/types';
import type { Settings } from '../../src/domain/settings';
import { updateSettings } from '../../src/store/settings/settingsThunks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { openTestApp, type TestAppOptions } from './createTestApp';
import { TEST_NETWORK } from './testRoads';

interface RenderAppOptions extends TestAppOptions {
  url?: string;
  /** The user has finished onboarding unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Runs before the first render, to store trips or places. */
  prepare?: (app: Awaited<ReturnType<typeof openTestApp<FakeServices>>>) => Promise<unknown>;
}

/** Lets pending promises and due timers run, and React render their results. */
export async function flushUpdates(elapsedMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** Renders the real routes and store on fakes and TEST_NETWORK. It switches on fake timers. */
export async function renderApp({
  url = '/',
  settings,
  prepare,
  ...options
}: RenderAppOptions = {}) {
  const app = await openTestApp(createFakeServices({ roadNetwork: TEST_NETWORK, ...options }));
  await app.store.dispatch(updateSettings({ isOnboarded: true, ...settings }));
  await prepare?.(app);

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders services={app.services} store={app.store}>
        {children}
      </AppProviders>
    );
  }
  const router = renderRouter('./app', { initialUrl: url, wrapper: Providers });
  await flushUpdates();

  return {
    ...app,
    getPathname: () => router.getPathname(),
    drive: (from: Coordinate, to: Coordinate) => act(() => app.drive(from, to)),
    async setForeground(isForeground: boolean): Promise<void> {
      act(() => app.services.lifecycle.setForeground(isForeground));
      await flushUpdates();
    },
    /** Delivers one fix through the foreground watcher. */
    async emitFix(coordinate: Coordinate): Promise<void> {
      act(() => app.services.location.emitFix(app.createFix(coordinate)));
      await flushUpdates();
    },
  };
}
