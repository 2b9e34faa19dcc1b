import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix } from '../../domain/radar/types';
import type { LocationService } from '../interfaces/location';
import { createFixThinner } from './fixThinner';

const LOCATION_TASK = 'gilmok-location';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android also shuts a headless JavaScript runtime down after 2 s without a task event.
  timeInterval: 1_000,
  distanceInterval: 0,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  deferredUpdatesInterval: 5_000,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS does not resume paused updates until the app is opened.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** iOS reports an unknown speed or accuracy as a negative number. */
function toMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    at: Math.round(timestamp),
    speedMps: toMeasurement(coords.speed),
    accuracyM: toMeasurement(coords.accuracy),
  };
}

export function createLocationService(): LocationService {
  // The watcher and the task report the same fixes, so they share one thinner.
  let shouldKeepFix = createFixThinner();
  let subscription: Location.LocationSubscription | null = null;
  let currentWatchId = 0;

  function stopWatching(): void {
    currentWatchId += 1;
    subscription?.remove();
    subscription = null;
  }

  return {
    stopWatching,

    async startWatching(onFix) {
      stopWatching();
      const watchId = currentWatchId;
      shouldKeepFix = createFixThinner();
      const newSubscription = await Location.watchPositionAsync(
        // With the dialog, Android rejects when the user declines network location; GPS is enough.
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => {
          const fix = toLocationFix(location);
          if (watchId === currentWatchId && shouldKeepFix(fix)) onFix(fix);
        },
      );
      if (watchId === currentWatchId) subscription = newSubscription;
      else newSubscription.remove();
    },

    startBackgroundUpdates({ title, body }) {
      return Location.startLocationUpdatesAsync(LOCATION_TASK, {
        ...BACKGROUND_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    },

    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      }
    },

    setBackgroundHandler(handler) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASK,
        async ({ data, error }) => {
          // iOS reports a lost signal, as in a tunnel, as an error and then carries on.
          if (error) {
            console.warn(`Location task error ${error.code}: ${error.message}`);
            return;
          }
          const fixes = data.locations.map(toLocationFix).filter(shouldKeepFix);
          if (fixes.length > 0) await handler(fixes);
        },
      );
    },
  };
}
