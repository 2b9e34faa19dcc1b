import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { StoreServices } from '../services/interfaces';
import { createAppStorage } from '../services/storage/appStorage';
import { foregroundChanged, unreadableDataFound } from './app/appSlice';
import { handleForegroundChange, handleNotificationResponse } from './app/appThunks';
import { handleBackgroundFixes } from './location/locationUpdates';
import { handleConnectivityChange } from './places/areaThunks';
import { rootReducer } from './rootReducer';
import { deviceLanguageDetected } from './settings/settingsSlice';
import type { ThunkContext } from './types';

export type AppStore = ReturnType<typeof createAppStore>;

/**
 * Creates the store and subscribes it to the device's events. Call it while the entry module
 * loads, because the system can deliver fixes and notification actions with no screen mounted.
 */
export function createAppStore(services: StoreServices) {
  const context: ThunkContext = {
    ...services,
    storage: createAppStorage(services, (): void => {
      store.dispatch(unreadableDataFound());
    }),
    runtime: {
      writeMutex: new Mutex(),
      locationMutex: new Mutex(),
      notificationMutex: new Mutex(),
      pendingDownloads: new Set(),
      isWatchingLocation: false,
    },
  };

  const store = configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole state on each action, and a fix is an action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const { dispatch } = store;
  dispatch(deviceLanguageDetected(services.device.getLanguage()));
  dispatch(foregroundChanged(services.lifecycle.isForeground()));
  services.lifecycle.onChange(
    (isForeground) => void dispatch(handleForegroundChange(isForeground)),
  );
  services.connectivity.onChange(
    (isConnected) => void dispatch(handleConnectivityChange(isConnected)),
  );
  services.location.setBackgroundHandler((fixes) => dispatch(handleBackgroundFixes(fixes)));
  services.notifications.setResponseHandler((response) =>
    dispatch(handleNotificationResponse(response)),
  );
  return store;
}
