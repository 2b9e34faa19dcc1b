import type { Coordinate } from '../../src/domain/geo/types';
import { getTravelDistanceM, KMH_PER_MPS } from '../../src/domain/radar/speed';
import type { LocationFix } from '../../src/domain/radar/types';
import { findNearestRoute } from '../../src/domain/roads/nearbyRoutes';
import type { RoadNetwork } from '../../src/domain/roads/types';
import { SECOND_MS } from '../../src/domain/time/koreanTime';
import type { Trip } from '../../src/domain/trips/trip';
import type { PreviewStore } from '../preview/previewStore';
import { advanceCar, type Car, createOffRoadCar, leaveRoad, reverseCar } from './car';
import { joinRoute } from './joinRoute';

export const FIX_INTERVAL_MS = 5 * SECOND_MS;
const FIX_ACCURACY_M = 5;

/** Moves the car and the clock in `store`. Both stand still while `isDriving` is false. */
export function createSimulator(
  network: RoadNetwork,
  store: PreviewStore,
  deliverFix: (fix: LocationFix) => Promise<void>,
) {
  let timer: ReturnType<typeof setInterval> | undefined;
  let timerIntervalMs: number | null = null;

  async function emitFix(): Promise<void> {
    const { car, now, speedKmh, isDriving, hasGpsSignal } = store.getState();
    if (!hasGpsSignal) return;
    const speedMps = isDriving ? speedKmh / KMH_PER_MPS : 0;
    // After a reload the clock must not be behind a fix that the app has stored.
    await store.waitForSave();
    await deliverFix({ ...car.position, at: now, speedMps, accuracyM: FIX_ACCURACY_M });
  }

  function step(): Promise<void> {
    const { car, now, speedKmh } = store.getState();
    const distanceM = getTravelDistanceM(speedKmh, FIX_INTERVAL_MS);
    store.update({ now: now + FIX_INTERVAL_MS, car: advanceCar(network, car, distanceM) });
    return emitFix();
  }

  function updateCar(transform: (car: Car) => Car): void {
    store.update({ car: transform(store.getState().car) });
  }

  store.subscribe(() => {
    const { isDriving, timeMultiplier } = store.getState();
    const intervalMs = isDriving && timeMultiplier > 0 ? FIX_INTERVAL_MS / timeMultiplier : null;
    if (intervalMs === timerIntervalMs) return;
    timerIntervalMs = intervalMs;
    clearInterval(timer);
    if (intervalMs !== null) timer = setInterval(() => void step(), intervalMs);
  });

  return {
    /** Reports the car's position without moving it or the clock. */
    emitFix,
    /** Advances the clock and the car by one fix. */
    step,

    /** Sets off on a trip that is new to the simulator, and parks when there is none. */
    followTrip(trip: Trip | null): void {
      const { tripId, car } = store.getState();
      if ((trip?.id ?? null) === tripId) return;
      store.update({
        tripId: trip?.id ?? null,
        isDriving: trip !== null,
        car: trip ? joinRoute(network, car.position, trip) : car,
      });
    },

    moveTo(position: Coordinate): Promise<void> {
      store.update({ car: createOffRoadCar(position) });
      return emitFix();
    },

    joinNearestRoad: () =>
      updateCar((car) => {
        const routeId = findNearestRoute(network, car.position)?.routeId;
        return routeId ? joinRoute(network, car.position, { routeId, direction: 'forward' }) : car;
      }),
    toggleTurn: () => updateCar((car) => ({ ...car, isTurnRequested: !car.isTurnRequested })),
    makeUTurn: () => updateCar(reverseCar),
    leaveRoad: () => updateCar(leaveRoad),
  };
}
