import type * as Location from 'expo-location';

import type { LocationFix } from '../../../domain/radar/types';

const { Accuracy, ActivityType } = jest.requireActual<typeof Location>('expo-location');

/** The phone's location provider. */
export const locationSystem = {
  watchers: new Set<Location.LocationCallback>(),
  task: null as { name: string; options: Location.LocationTaskOptions } | null,

  reset() {
    locationSystem.watchers.clear();
    locationSystem.task = null;
  },
};

/** @public Loaded by `jest.mock` factories. */
export const expoLocation = {
  Accuracy,
  ActivityType,

  watchPositionAsync(_options: Location.LocationOptions, callback: Location.LocationCallback) {
    locationSystem.watchers.add(callback);
    return Promise.resolve({ remove: () => locationSystem.watchers.delete(callback) });
  },

  startLocationUpdatesAsync(name: string, options: Location.LocationTaskOptions) {
    locationSystem.task = { name, options };
    return Promise.resolve();
  },

  hasStartedLocationUpdatesAsync: (name: string) =>
    Promise.resolve(locationSystem.task?.name === name),

  stopLocationUpdatesAsync(name: string) {
    if (locationSystem.task?.name !== name) {
      return Promise.reject(new Error(`Task "${name}" not found`));
    }
    locationSystem.task = null;
    return Promise.resolve();
  },
};

export function toLocationObject(fix: LocationFix): Location.LocationObject {
  return {
    timestamp: fix.at,
    coords: {
      latitude: fix.lat,
      longitude: fix.lng,
      speed: fix.speedMps,
      accuracy: fix.accuracyM,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
    },
  };
}
