import { setImmediate } from 'node:timers/promises';

import { getDistanceM } from '../../src/domain/geo/distance';
import type { Coordinate } from '../../src/domain/geo/types';
import type { LocationFix } from '../../src/domain/radar/types';
import { SECOND_MS } from '../../src/domain/time/koreanTime';
import type { Trip } from '../../src/domain/trips/trip';
import { resumeApp } from '../../src/store/app/appThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { processLocationBatch } from '../../src/store/trip/processLocationBatch';
import { startTrip } from '../../src/store/trip/tripThunks';
import {
  createFakeStoreServices,
  type FakeServiceOptions,
  type FakeStoreServices,
} from '../fakes/createFakeStoreServices';
import { TEST_NETWORK } from './testRoads';

const FIX_INTERVAL_S = 5;
const SPEED_MPS = 60 / 3.6;

export type TestAppOptions = Partial<FakeServiceOptions>;

/** Opens the real store on `services`, as a launch does. */
export async function openTestApp<Services extends FakeStoreServices>(services: Services) {
  const store = createAppStore(services);
  await store.dispatch(resumeApp());

  /** Advances the clock by one fix interval, and returns a fix at `coordinate`. */
  function createFix({ lat, lng }: Coordinate): LocationFix {
    services.clock.setNow(services.clock.getNow() + FIX_INTERVAL_S * SECOND_MS);
    return { lat, lng, at: services.clock.getNow(), speedMps: SPEED_MPS, accuracyM: 8 };
  }

  /** Drives straight at 60 km/h with a fix every 5 seconds, from one step after `from` to `to`. */
  async function drive(from: Coordinate, to: Coordinate): Promise<void> {
    const stepCount = Math.round(getDistanceM(from, to) / (SPEED_MPS * FIX_INTERVAL_S));
    for (let step = 1; step <= stepCount; step += 1) {
      const lat = from.lat + ((to.lat - from.lat) * step) / stepCount;
      const lng = from.lng + ((to.lng - from.lng) * step) / stepCount;
      await store.dispatch(processLocationBatch([createFix({ lat, lng })]));
      // Lets the fakes answer the area requests, which a fix does not wait for.
      await setImmediate();
    }
  }

  return {
    services,
    store,
    createFix,
    drive,
    startTrip: (choice: Partial<Pick<Trip, 'routeId' | 'direction' | 'voiceOn'>> = {}) =>
      store.dispatch(startTrip({ routeId: '7', direction: 'forward', voiceOn: true, ...choice })),
  };
}

/** The app without a UI, on fakes and TEST_NETWORK. */
export function createTestApp(options: TestAppOptions = {}) {
  return openTestApp(createFakeStoreServices({ roadNetwork: TEST_NETWORK, ...options }));
}

/** The options that launch the app again on what `services` has stored, at the same time. */
export function getRelaunchOptions({
  keyValueStore,
  files,
  clock,
  placeSource,
}: FakeStoreServices): TestAppOptions {
  return { keyValueStore, files, now: clock.getNow(), places: placeSource.places };
}
