import { setImmediate } from 'node:timers/promises';

import { createFakeStoreServices } from '../../dev/fakes/createFakeStoreServices';
import { getBearingDeg } from '../../src/domain/geo/distance';
import { getGridKey } from '../../src/domain/geo/grid';
import { findBestRoad } from '../../src/domain/radar/roadCandidates';
import type { RoadNetwork, RouteId } from '../../src/domain/roads/types';
import { toKoreanTime } from '../../src/domain/time/koreanTime';
import type { Announcement } from '../../src/domain/trips/trip';
import { STRINGS_BY_LANGUAGE } from '../../src/i18n';
import { loadStoredData } from '../../src/store/app/loadStoredData';
import { createAppStore } from '../../src/store/createAppStore';
import { fetchStaleAreas } from '../../src/store/places/areaThunks';
import { selectDistanceByRoute } from '../../src/store/progress/progressSelectors';
import { processLocationBatch } from '../../src/store/trip/processLocationBatch';
import { startTrip } from '../../src/store/trip/tripThunks';
import type { Drive } from './driveInput';

/** For a drive that never meets a national road, where the route makes no difference. */
const DEFAULT_ROUTE_ID = '1';

interface ReplayResult {
  id: string;
  announcements: (Pick<Announcement, 'placeId' | 'etaMin' | 'outcome'> & {
    reasonText: string | null;
  })[];
  kmDrivenByRoute: Record<RouteId, number>;
}

/** Runs `drive` as a new trip on an empty store, through the thunk that the phone uses. */
export async function replayDrive(drive: Drive, roadNetwork: RoadNetwork): Promise<ReplayResult> {
  const services = createFakeStoreServices({
    roadNetwork,
    now: drive.batches[0]?.receivedAt,
    places: drive.places,
    sunsetTime: toKoreanTime(drive.sunsetAt).format('HH:mm:ss.SSS'),
    language: 'en',
  });
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  for (const gridKey of new Set(drive.places.map(getGridKey))) {
    await store.dispatch(fetchStaleAreas([gridKey]));
  }

  const routeId = findStartRouteId(drive, roadNetwork);
  await store.dispatch(startTrip({ routeId, direction: 'forward', voiceOn: true }));
  for (const { receivedAt, fixes } of drive.batches) {
    services.clock.setNow(receivedAt);
    await store.dispatch(processLocationBatch(fixes));
    // Lets the requests that the batch started finish, as they would between two fixes.
    await setImmediate();
  }

  const state = store.getState();
  return {
    id: drive.id,
    announcements: state.trip.log.announcements.map(({ placeId, reason, etaMin, outcome }) => ({
      placeId,
      reasonText: reason && STRINGS_BY_LANGUAGE.en.place.reason(reason),
      etaMin,
      outcome,
    })),
    kmDrivenByRoute: Object.fromEntries(
      Object.entries(selectDistanceByRoute(state)).map(([drivenRouteId, { kmDriven }]) => [
        drivenRouteId,
        Number(kmDriven.toFixed(3)),
      ]),
    ),
  };
}

/** The input names no route, so the trip takes the first one that the drive runs along. */
function findStartRouteId({ batches }: Drive, network: RoadNetwork): RouteId {
  const fixes = batches.flatMap((batch) => batch.fixes);
  for (const [index, fix] of fixes.entries()) {
    const previousFix = fixes[index - 1];
    const road = previousFix && findBestRoad(network, fix, getBearingDeg(previousFix, fix), null);
    if (road) return road.edge.routeId;
  }
  return DEFAULT_ROUTE_ID;
}
